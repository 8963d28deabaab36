import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import type { ComponentProps, ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useBooking } from '@/data/bookings';

/** The loading, error or offline state of a prescription screen. */
export function FallbackScreen({ query }: ComponentProps<typeof QueryFallback>) {
  return (
    <StackScreen title="Prescription">
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </StackScreen>
  );
}

type BookingLoaderProps = { bookingId: string; children: (booking: BookingDetail) => ReactNode };

export function BookingLoader({ bookingId, children }: BookingLoaderProps) {
  const query = useBooking(bookingId);
  return query.data ? children(query.data) : <FallbackScreen query={query} />;
}
