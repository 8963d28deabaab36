import type { Availability } from '@loupe/domain/availability/schemas';
import { memo } from 'react';

import { ListCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';

import { DayHours } from './day-hours';
import { DAYS } from '@/components/ui/weekdays';

type WeeklyHoursProps = { availability: Availability };

/** Memoized, because the tab renders again whenever it gains or loses focus. */
export const WeeklyHours = memo(function WeeklyHours({ availability }: WeeklyHoursProps) {
  return (
    <>
      {availability.rules.length === 0 && (
        <Notice
          tone="accent"
          icon="calendar"
          title="Open your first hours"
          body="Add hours to one day, then copy them to the others. They repeat every week."
        />
      )}
      <ListCard>
        {DAYS.map((day) => (
          <DayHours key={day.weekday} availability={availability} day={day} />
        ))}
      </ListCard>
    </>
  );
});
