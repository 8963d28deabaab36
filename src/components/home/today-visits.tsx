import { getMainAction } from '@loupe/domain/bookings/next-step';
import { router } from 'expo-router';
import { useState } from 'react';

import { Card, ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { QueryView } from '@/components/ui/query-view';
import { Column } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';
import { useUpcomingVisits } from '@/data/bookings/queries';
import { useTodayVisits } from '@/data/bookings/today';
import { useToday } from '@/hooks/use-clock';

import { VisitRow } from './visit-row';

// Beyond this, finished visits are collapsed so that they do not push the rest off the screen.
const MAX_SHOWN_FINISHED_COUNT = 2;

type TodayVisitsProps = { showsEmptyState: boolean; onRetry: () => Promise<void> };

export function TodayVisits({ showsEmptyState, onRetry }: TodayVisitsProps) {
  const { data, error, isPaused } = useUpcomingVisits();
  const visits = useTodayVisits(useToday());
  const [isExpanded, setIsExpanded] = useState(false);
  if (visits.length === 0 && !showsEmptyState) return null;

  const unfinishedVisits = visits.filter((visit) => getMainAction(visit) !== null);
  const finishedCount = visits.length - unfinishedVisits.length;
  const isCollapsed = !isExpanded && finishedCount > MAX_SHOWN_FINISHED_COUNT;

  return (
    <Column gap="xs">
      <Heading
        title="Today"
        trailing={
          <TextButton
            label="All bookings"
            onPress={() => router.navigate('/bookings?segment=upcoming')}
          />
        }
      />
      {visits.length > 0 && (
        <ListCard>
          {isCollapsed && (
            <TextButton
              label={`Show ${finishedCount} finished visits`}
              icon="checkmark-done"
              onPress={() => setIsExpanded(true)}
            />
          )}
          {(isCollapsed ? unfinishedVisits : visits).map((visit) => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </ListCard>
      )}
      {/* The finished visits load separately, and alone they would pass for the whole day. */}
      <QueryView query={{ data, error, isPaused, refetch: onRetry }} skeleton={['list']}>
        {() => visits.length === 0 && <NoVisits />}
      </QueryView>
    </Column>
  );
}

function NoVisits() {
  return (
    <Card>
      <EmptyState
        icon="calendar-outline"
        title="No visits today"
        message="The visits that you accept for today appear here."
      >
        <TextButton label="Check your hours" onPress={() => router.navigate('/availability')} />
      </EmptyState>
    </Card>
  );
}
