import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Field, type FieldProps, fieldStyles } from './field';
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
        style={[fieldStyles.frame, Boolean(fieldProps.error) && fieldStyles.invalid, styles.row]}
      >
        <Text style={styles.value}>{valueText}</Text>
        <Icon name={icon} color="secondaryText" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
