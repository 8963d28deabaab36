import { isLeftOpen, isPrescriptionDue } from '@loupe/domain/bookings/lifecycle';
import { formatCount } from '@loupe/domain/text/plural';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { router } from 'expo-router';

import { Avatar } from '@/components/ui/avatar';
import { ListCard } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { ListRow } from '@/components/ui/list-row';
import { useBookingCounts, useUpcomingVisits } from '@/data/bookings/queries';
import { useTodayVisits } from '@/data/bookings/today';
import { useClock, useToday } from '@/hooks/use-clock';

import { VisitRow } from './visit-row';

/** What is left to do from before today. Renders nothing when all of it is done. */
export function OpenTasks() {
  const today = useToday();
  const { data: upcomingVisits = [] } = useUpcomingVisits();
  const openVisits = useClock(({ now }) =>
    upcomingVisits.filter(
      (visit) => getInstantDate(visit.slot.start) < today && isLeftOpen(visit, now),
    ),
  );
  const dueTodayCount = useTodayVisits(today).filter(isPrescriptionDue).length;
  const dueCount = (useBookingCounts()?.prescriptionDueCount ?? 0) - dueTodayCount;
  if (openVisits.length === 0 && dueCount <= 0) return null;

  return (
    <>
      <Heading title="From earlier days" />
      <ListCard>
        {openVisits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
        {dueCount > 0 && (
          <ListRow
            title={`${formatCount(dueCount, 'prescription')} due`}
            leading={<Avatar icon="document-text-outline" tone="caution" />}
            onPress={() => router.navigate('/bookings?segment=past&filter=due')}
          />
        )}
      </ListCard>
    </>
  );
}
