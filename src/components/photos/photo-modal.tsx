import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { IconButton } from '@/components/ui/icon-button';
import { ModalFrame } from '@/components/ui/modal-frame';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';

type PhotoModalProps = PropsWithChildren<{
  title: string;
  actions?: ReactNode;
  onClose: () => void;
}>;

/** A dark full-screen frame for photos. It is open for as long as it is rendered. */
export function PhotoModal({ title, actions, onClose, children }: PhotoModalProps) {
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame label={title} onClose={onClose}>
      <View style={[styles.stage, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <StatusBar style="light" />
        <FontScaleLimit>
          <Row gap="md" style={styles.header}>
            <IconButton icon="close" label="Close" onPress={() => onClose()} />
            <Column fill>
              <Text role="heading" aria-level={2} variant="heading" color="inverseText">
                {title}
              </Text>
            </Column>
            {actions}
          </Row>
          {children}
        </FontScaleLimit>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.stage },
  header: { paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
});
