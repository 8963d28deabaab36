import { StyleSheet, View } from 'react-native';

import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { Heading } from '@/components/ui/heading';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';

import { labelEnclosingModal } from './modal-label';

export function DropdownHeader({ title, onClose }: { title: string; onClose: () => void }) {
  return (
    <View ref={(view) => labelEnclosingModal(view, title)} style={styles.header}>
      <Column fill>
        <FontScaleLimit>
          <Heading title={title} />
        </FontScaleLimit>
      </Column>
      <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
});
