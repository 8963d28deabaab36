import { FINAL_STATUSES, UPCOMING_STATUSES } from '@loupe/domain/bookings/lifecycle';
import { bookingRoutes } from '@loupe/domain/bookings/routes';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { Account } from './account';
import { useAccount } from './account-context';
import { createPagedQueryOptions, refreshQueries } from './query-client';

export const BOOKINGS_KEY = ['bookings'];

const SEGMENT_STATUSES = {
  requests: ['requested'],
  upcoming: UPCOMING_STATUSES,
  past: FINAL_STATUSES,
};
export type BookingSegment = keyof typeof SEGMENT_STATUSES;

export function useBookings(segment: BookingSegment) {
  const { api } = useAccount();
  const status = SEGMENT_STATUSES[segment].join(',');
  return useInfiniteQuery(
    createPagedQueryOptions([...BOOKINGS_KEY, 'list', segment], (cursor) =>
      api.callRoute(bookingRoutes.list, { query: { status, cursor } }),
    ),
  );
}

export function useBooking(id: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...BOOKINGS_KEY, 'detail', id],
    queryFn: () => api.callRoute(bookingRoutes.get, { params: { id } }),
  });
}

function useBookingMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Booking>,
) {
  const { queryClient } = useAccount();
  return useMutation({ mutationFn, onSuccess: () => refreshQueries(queryClient, BOOKINGS_KEY) });
}

export function useAcceptBooking(id: string) {
  const { api } = useAccount();
  return useBookingMutation(() => api.callRoute(bookingRoutes.accept, { params: { id } }));
}

export function useDeclineBooking(id: string) {
  const { api } = useAccount();
  return useBookingMutation((body: { reason: string }) =>
    api.callRoute(bookingRoutes.decline, { params: { id }, body }),
  );
}

export function useCompleteBooking(id: string) {
  const { api } = useAccount();
  return useBookingMutation(() => api.callRoute(bookingRoutes.complete, { params: { id } }));
}

export function subscribeToBookings({ socket, queryClient }: Account): void {
  socket.addListener('booking.updated', () => void refreshQueries(queryClient, BOOKINGS_KEY));
}
