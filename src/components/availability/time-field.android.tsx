import { formatMinuteOfDay } from '@loupe/domain/time/format';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { PickerField } from '@/components/ui/picker-field';

import { createTimePickerOptions, type TimeFieldProps } from './time-picker-options';

/** On Android the picker is a dialog, which the library advises opening imperatively. */
export function TimeField(props: TimeFieldProps) {
  return (
    <PickerField
      label={props.label}
      valueText={formatMinuteOfDay(props.value)}
      icon="time-outline"
      onPress={() => DateTimePickerAndroid.open(createTimePickerOptions(props))}
    />
  );
}
