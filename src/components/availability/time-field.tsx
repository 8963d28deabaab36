import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/field';
import { colors, sizes } from '@/constants/theme';

import { createTimePickerOptions, type TimeFieldProps } from './time-picker-options';

/** On iOS the picker is an inline control that opens its own popover. */
export function TimeField(props: TimeFieldProps) {
  return (
    <Field label={props.label}>
      <DateTimePicker
        {...createTimePickerOptions(props)}
        display="compact"
        themeVariant="light"
        accentColor={colors.accent}
        accessibilityLabel={props.label}
        style={styles.picker}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start', minHeight: sizes.touchTarget },
});
