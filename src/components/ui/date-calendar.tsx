import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { colors } from '@/constants/theme';
import { useToday } from '@/hooks/use-clock';

import {
  CalendarContext,
  CalendarDay,
  CalendarHeader,
  type CalendarOptions,
  FIRST_WEEKDAY,
} from './date-calendar-parts';

const THEME = { calendarBackground: colors.transparent, weekVerticalMargin: 1 };

/** Both dates are included. They are equal while only one date is selected. */
export type DateRange = { from: string; to: string };

/** Every date is written `YYYY-MM-DD`. */
type CalendarProps<Value> = CalendarOptions & {
  value: Value | null;
  onChange: (value: Value) => void;
};

export function DateCalendar({ value, onChange, ...options }: CalendarProps<string>) {
  const selection = value ? { from: value, to: value } : null;
  return <MonthGrid selection={selection} onSelectDate={onChange} {...options} />;
}

/** A tap selects one date, a second tap extends it to a range, and a third starts again. */
export function DateRangeCalendar({ value, onChange, ...options }: CalendarProps<DateRange>) {
  function selectDate(date: string) {
    if (!value || value.from !== value.to) onChange({ from: date, to: date });
    else if (date < value.from) onChange({ from: date, to: value.to });
    else onChange({ from: value.from, to: date });
  }
  return <MonthGrid selection={value} onSelectDate={selectDate} {...options} />;
}

type MonthGridProps = CalendarOptions & {
  selection: DateRange | null;
  onSelectDate: (date: string) => void;
};

function MonthGrid({ selection, onSelectDate, minDate, maxDate, markers }: MonthGridProps) {
  const today = useToday();
  const firstSelectableDate = minDate && minDate > today ? minDate : today;
  return (
    <CalendarContext value={{ ...selection, today, minDate, maxDate, markers }}>
      <Calendar
        current={selection?.from ?? firstSelectableDate}
        minDate={minDate}
        maxDate={maxDate}
        firstDay={FIRST_WEEKDAY}
        hideExtraDays
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={THEME}
        style={styles.calendar}
      />
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
