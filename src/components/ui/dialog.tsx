import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';

import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { ModalFrame } from './modal-frame';
import { Column } from './stack';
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
  const insets = useSafeAreaInsets();
  const safeArea = { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    <ModalFrame label={title} onClose={onCancel}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
        <Card style={[styles.dialog, safeArea]}>
          <Column gap="sm" style={styles.question}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </Column>
          <Button {...confirmButton} />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </Card>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  question: { paddingBottom: spacing.sm },
  dialog: { width: '100%', maxWidth: 360, padding: spacing.xl, borderRadius: radii.sheet },
});
