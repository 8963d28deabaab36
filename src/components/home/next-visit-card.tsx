import { findNextVisit } from '@loupe/domain/bookings/next-step';
import { checkJoin } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { isolateName } from '@loupe/domain/patients/format';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { formatDayAndTime, formatDuration, formatTime } from '@loupe/domain/time/format';
import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useUpcomingVisits } from '@/data/bookings/queries';
import { useIsOnline } from '@/data/network';
import type { ClockReading } from '@/data/server-clock';
import { useClock } from '@/hooks/use-clock';

/** Renders nothing when no visit is upcoming. */
export function NextVisitCard({ showsSkeleton }: { showsSkeleton: boolean }) {
  const { data: visits = [], isLoading } = useUpcomingVisits();
  const visit = useClock(({ now }) => findNextVisit(visits, now));
  if (isLoading && showsSkeleton) return <Skeleton layout={['hero']} />;
  return visit ? <VisitHero visit={visit} /> : null;
}

function VisitHero({ visit }: { visit: Booking }) {
  const { id, patient } = visit;
  const isOnline = useIsOnline();
  const timing = useClock((clock) => formatTiming(visit, clock));
  const isCallOpen = useClock(({ now }) => checkJoin(visit, now) === null);
  const openBooking = () => router.navigate(`/bookings/${id}`);

  return (
    <HeroCard>
      <Touchable onPress={openBooking}>
        <Column gap="md">
          <Row wrap justify="space-between">
            <Text variant="small" color="inverseText">
              {timing}
            </Text>
            {visit.isPatientWaiting && <Tag label="Patient is waiting" tone="good" />}
          </Row>
          <Column>
            <Text variant="title" color="inverseText" numberOfLines={2}>
              {isolateName(patient.firstName)}, {patient.age}
            </Text>
            <Text color="inverseText" numberOfLines={1}>
              {visit.concern}
            </Text>
          </Column>
        </Column>
      </Touchable>
      {isCallOpen && isOnline ? (
        <Button
          label="Join call"
          icon="videocam"
          variant="inverse"
          onPress={() => router.navigate(`/bookings/${id}/call`)}
        />
      ) : (
        <Button label="View booking" variant="inverse" onPress={openBooking} />
      )}
    </HeroCard>
  );
}

function formatTiming({ slot: { start } }: Booking, { now, today }: ClockReading): string {
  const remainingMs = Date.parse(start) - now;
  if (remainingMs <= 0) return `Now · started at ${formatTime(start)}`;
  if (getInstantDate(start) !== today) return `Next · ${formatDayAndTime(start, today)}`;
  return `Next · ${formatTime(start)}, in ${formatDuration(remainingMs)}`;
}
