import type { Availability, Slot } from '@loupe/domain/availability/schemas';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { formatDayAndMonth, getWeekdayName } from '@loupe/domain/time/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarCard, WeekColumns } from '@/components/ui/date-calendar';
import { Heading } from '@/components/ui/heading';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useClock } from '@/hooks/use-clock';

import { PreviewDay } from './preview-day';
import { summarizeSlots } from './slot-counts';
import { SlotGrid } from './slot-grid';

export function SlotPreview({ availability }: { availability: Availability }) {
  const { today, minuteStart } = useClock(({ today, now }) => ({
    today,
    minuteStart: now - (now % MINUTE_MS),
  }));
  const [selectedDate, setSelectedDate] = useState<string>();

  const currentSlots = availability.slots.filter((slot) => !hasSlotPassed(slot, minuteStart));
  const days = availability.dates
    .filter((date) => date >= today)
    .map((date) => ({
      date,
      slots: currentSlots.filter(({ start }) => getInstantDate(start) === date),
    }));
  const selectedDay =
    days.find(({ date }) => date === selectedDate) ??
    days.find(({ slots }) => slots.length > 0) ??
    days[0];

  return (
    <>
      <CalendarCard>
        <WeekColumns role="radiogroup" aria-label="The next 14 days" style={styles.days}>
          {days.map((day) => (
            <PreviewDay
              key={day.date}
              {...day}
              isSelected={day === selectedDay}
              onPress={() => setSelectedDate(day.date)}
            />
          ))}
        </WeekColumns>
        <Text variant="caption" color="secondaryText" align="center">
          Open slots in the next 14 days
        </Text>
      </CalendarCard>
      {selectedDay && (
        <>
          <Column>
            <Heading
              title={`${getWeekdayName(selectedDay.date)} ${formatDayAndMonth(selectedDay.date)}`}
            />
            <Text variant="small" color="secondaryText">
              {summarizeSlots(selectedDay.slots)}
            </Text>
          </Column>
          <SlotGrid slots={selectedDay.slots} />
        </>
      )}
    </>
  );
}

/** A free slot can no longer be booked once it starts, but a visit lasts until its end. */
function hasSlotPassed({ state, start, end }: Slot, now: number): boolean {
  return Date.parse(state === 'booked' ? end : start) <= now;
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap' },
});
