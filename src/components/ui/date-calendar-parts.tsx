// These replace the library's header and day, which have no roles, small touch targets, and take
// "today" from the device instead of from the practitioner's time zone.
import { getMonthName, getWeekdayName } from '@loupe/domain/time/format';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { type ColorName, colors, radii, sizes } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';
import { DAYS } from './weekdays';

/** A dot under a date. Screen readers read `label` after the date. */
export type DateMarker = { color: ColorName; label: string };

export type CalendarOptions = {
  minDate?: string;
  maxDate?: string;
  markers?: Record<string, DateMarker>;
};

type CalendarState = CalendarOptions & { today: string; from?: string; to?: string };

export const CalendarContext = createContext<CalendarState>({ today: '' });

type CalendarHeaderProps = {
  month: { toString: (format: string) => string };
  addMonth: (monthCount: number) => void;
};

export function CalendarHeader({ month, addMonth }: CalendarHeaderProps) {
  const { minDate, maxDate } = use(CalendarContext);
  const visibleMonth = month.toString('yyyy-MM');
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          disabled={minDate?.startsWith(visibleMonth)}
          onPress={() => addMonth(-1)}
        />
        <Text variant="subheading" maxFontSizeMultiplier={1.4}>
          {getMonthName(visibleMonth)} {month.toString('yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          disabled={maxDate?.startsWith(visibleMonth)}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row style={styles.columnNames} aria-hidden>
        {DAYS.map(({ name }) => (
          <Column key={name} fill>
            <Text
              variant="caption"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {name.slice(0, 3)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

type CalendarDayProps = { date?: DateData; onPress?: (date: DateData) => void };

export function CalendarDay({ date, onPress }: CalendarDayProps) {
  const { today, from, to, minDate, maxDate, markers } = use(CalendarContext);
  if (!date) return null;

  const { dateString, day, year } = date;
  const isSelected = Boolean(from && to && from <= dateString && dateString <= to);
  const isEndpoint = dateString === from || dateString === to;
  const isDisabled = dateString < (minDate ?? dateString) || dateString > (maxDate ?? dateString);
  const textColor: ColorName = isEndpoint ? 'inverseText' : 'text';
  const marker = markers?.[dateString];
  const label = `${getWeekdayName(dateString)} ${day} ${getMonthName(dateString)} ${year}`;

  return (
    <Touchable
      role="checkbox"
      aria-label={marker ? `${label}, ${marker.label}` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        dateString === today && !isSelected && styles.today,
        isSelected && styles.selected,
        isEndpoint && styles.endpoint,
        isSelected && dateString !== from && styles.joinedLeft,
        isSelected && dateString !== to && styles.joinedRight,
        isDisabled && styles.disabled,
      ]}
    >
      <Text weight={isEndpoint ? 'bold' : 'medium'} color={textColor} maxFontSizeMultiplier={1.4}>
        {day}
      </Text>
      {marker && (
        <View
          style={[
            styles.marker,
            { backgroundColor: colors[isEndpoint ? textColor : marker.color] },
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  columnNames: { gap: 0 },
  day: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  marker: { position: 'absolute', bottom: 4, width: 6, height: 6, borderRadius: radii.pill },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.tint },
  endpoint: { backgroundColor: colors.accent },
  joinedLeft: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  joinedRight: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  disabled: { opacity: 0.3 },
});
