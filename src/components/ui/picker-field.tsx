import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Field, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type PickerFieldProps = FieldProps & { valueText: string; icon: IconName; onPress: () => void };

/** Looks like a text field, and opens a picker. */
export function PickerField({ valueText, icon, onPress, ...fieldProps }: PickerFieldProps) {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText}`}
        onPress={() => onPress()}
        style={[pickerStyles.frame, Boolean(fieldProps.error) && pickerStyles.invalid, styles.row]}
      >
        <Text style={styles.value}>{valueText}</Text>
        <Icon name={icon} color="secondaryText" />
      </Touchable>
    </Field>
  );
}

/** The same frame, for a picker that draws its own control. */
export const pickerStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  invalid: { borderColor: colors.bad },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
