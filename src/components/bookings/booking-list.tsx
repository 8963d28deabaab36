import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { type BookingSegment, useBookings } from '@/data/bookings';

import { BookingCard } from './booking-card';

const EMPTY_STATES = {
  requests: { title: 'No requests', message: 'A request appears here when a patient books you.' },
  upcoming: { title: 'No upcoming visits', message: 'Requests that you accept appear here.' },
  past: { title: 'No past visits', message: 'Finished and closed bookings appear here.' },
};

export function BookingList({ segment }: { segment: BookingSegment }) {
  const query = useBookings(segment);
  return (
    <PagedList
      query={query}
      data={query.data}
      renderItem={({ item }) => <BookingCard booking={item} />}
      emptyState={<EmptyState icon="people-outline" {...EMPTY_STATES[segment]} />}
    />
  );
}
