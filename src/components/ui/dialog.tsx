import { Modal, ScrollView, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';

import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { Text } from './text';

type DialogProps = {
  title: string;
  message: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
};

/** Asks before an action that cannot be undone. It is open for as long as it is rendered. */
export function Dialog(props: DialogProps) {
  const { title, message, confirmButton, cancelLabel = 'Cancel', onCancel } = props;
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onCancel}
      aria-label={title}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
        <Card style={styles.dialog}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text color="secondaryText">{message}</Text>
          <Button {...confirmButton} />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 360, padding: spacing.xl, borderRadius: radii.sheet },
});
