import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';

type PhotoModalProps = PropsWithChildren<{
  title: string;
  actions?: ReactNode;
  onClose: () => void;
}>;

/** A dark full-screen frame for photos. It is open for as long as it is rendered. */
export function PhotoModal({ title, actions, onClose, children }: PhotoModalProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <View style={[styles.stage, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <StatusBar style="light" />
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
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.stage },
  header: { paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
});
