import { router } from 'expo-router';

import { Card, ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { QueryView } from '@/components/ui/query-view';
import { Column } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';
import { useUpcomingVisits } from '@/data/bookings';
import { useTodayVisits } from '@/data/today';
import { useToday } from '@/hooks/use-clock';

import { VisitRow } from './visit-row';

export function TodayVisits({ showsEmptyState }: { showsEmptyState: boolean }) {
  const query = useUpcomingVisits();
  const visits = useTodayVisits(useToday());
  if (visits.length === 0 && !showsEmptyState) return null;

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
      {visits.length > 0 ? (
        <ListCard>
          {visits.map((visit) => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </ListCard>
      ) : (
        <QueryView query={query}>{() => <NoVisits />}</QueryView>
      )}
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
