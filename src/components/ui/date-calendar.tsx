import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { colors, sizes, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-clock';

import { Card } from './card';
import {
  CalendarContext,
  CalendarDay,
  CalendarHeader,
  type CalendarOptions,
} from './date-calendar-parts';
import { FIRST_WEEKDAY } from './weekdays';

const MIN_GRID_WIDTH = 7 * sizes.touchTarget;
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

/** The card for a calendar. On a narrow phone it takes the page's gutters too. */
export function CalendarCard({ children }: PropsWithChildren) {
  return <Card style={[styles.centered, styles.card]}>{children}</Card>;
}

/** Wide enough for seven touch targets. On a narrow phone it takes its parent's padding too. */
export function WeekColumns({ style, ...props }: ViewProps) {
  return <View style={[styles.centered, styles.grid, style]} {...props} />;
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
      <WeekColumns>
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
      </WeekColumns>
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  // What is wider than its parent then covers the parent's padding equally on both sides.
  centered: { alignSelf: 'center', width: '100%' },
  grid: { minWidth: MIN_GRID_WIDTH },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  card: { minWidth: MIN_GRID_WIDTH + spacing.md },
});
