import { useState } from 'react';

import { PinnedSection } from '@/components/ui/pinned-section';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAvailability } from '@/data/availability';

import { DateOverrides } from './date-overrides';
import { ScheduleWarnings } from './schedule-warnings';
import { SlotPreview } from './slot-preview';
import { WeeklyHours } from './weekly-hours';

type Segment = 'weekly' | 'dates' | 'preview';

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'dates', label: 'Dates' },
  { value: 'preview', label: 'Preview' },
];

export function AvailabilityEditor() {
  const query = useAvailability();
  const [segment, setSegment] = useState<Segment>('weekly');
  return (
    <>
      <PinnedSection>
        <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
      </PinnedSection>
      <ScrollBody key={segment} onRefresh={query.refetch}>
        <QueryView query={query} skeleton={['text', 'text']}>
          {(availability) => (
            <>
              <ScheduleWarnings warnings={availability.warnings} />
              {segment === 'weekly' && <WeeklyHours availability={availability} />}
              {segment === 'dates' && <DateOverrides availability={availability} />}
              {segment === 'preview' && <SlotPreview availability={availability} />}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </>
  );
}
