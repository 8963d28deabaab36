import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';

export type FieldProps = { label: string; hint?: string; error?: string };

/** The label above any input, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="xs">
      <Text variant="small" weight="medium" color="secondaryText">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={18} color="bad" />
      <Text variant="small" weight="medium" color="bad" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** The frame around a text input or a picker. */
export const fieldStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.bad },
});

const styles = StyleSheet.create({
  message: { flex: 1 },
});
