import { formatPeriodDates } from '@loupe/domain/availability/format';
import type { Availability, OverrideInput } from '@loupe/domain/availability/schemas';
import { addCalendarDays } from '@loupe/domain/time/calendar';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { CalendarCard, type DateRange, DateRangeCalendar } from '@/components/ui/date-calendar';
import type { DateMarker } from '@/components/ui/date-calendar-parts';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';

import { OverrideForm } from './override-form';
import { OverrideList } from './override-list';

const MAX_DAYS_AHEAD = 365;

type OverrideKind = OverrideInput['kind'];

const MARKERS: Record<OverrideKind, DateMarker> = {
  block: { color: 'bad', label: 'has blocked time' },
  add: { color: 'good', label: 'has extra hours' },
};

export function DateOverrides({ availability }: { availability: Availability }) {
  const today = useToday();
  const [dates, setDates] = useState<DateRange | null>(null);
  const [openFormKind, setOpenFormKind] = useState<OverrideKind | null>(null);
  const markers = Object.fromEntries(
    availability.overrides.map(({ date, kind }) => [date, MARKERS[kind]]),
  );

  function finishEditing() {
    setOpenFormKind(null);
    setDates(null);
  }

  return (
    <>
      <CalendarCard>
        <DateRangeCalendar
          value={dates}
          onChange={setDates}
          minDate={today}
          maxDate={addCalendarDays(today, MAX_DAYS_AHEAD)}
          markers={markers}
        />
        <Column aria-live="polite">
          <Text variant="small" color="secondaryText" align="center">
            {dates ? formatPeriodDates(dates) : 'Tap a date, or two for a range.'}
          </Text>
        </Column>
        <Row wrap>
          <Button
            label="Add hours"
            variant="secondary"
            size="compact"
            fill
            disabled={!dates}
            onPress={() => setOpenFormKind('add')}
          />
          <Button
            label="Block time"
            size="compact"
            fill
            disabled={!dates}
            onPress={() => setOpenFormKind('block')}
          />
        </Row>
      </CalendarCard>
      <OverrideList availability={availability} />
      {dates && openFormKind && (
        <Sheet
          title={openFormKind === 'block' ? 'Block time' : 'Add hours'}
          subtitle={formatPeriodDates(dates)}
          hasForm
          onClose={() => setOpenFormKind(null)}
        >
          <OverrideForm
            availability={availability}
            kind={openFormKind}
            dates={dates}
            onSaved={finishEditing}
          />
        </Sheet>
      )}
    </>
  );
}
