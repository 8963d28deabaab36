import { bookingRoutes } from '@loupe/domain/bookings/routes';
import type { Booking, DayCancellation } from '@loupe/domain/bookings/schemas';
import { useMutation, type UseMutationOptions, useMutationState } from '@tanstack/react-query';

import { getErrorMessage, isTransientError } from '@/api/errors';

import { useAccount } from '../account-context';
import { markTargetRead } from '../notifications';
import { refreshQueries } from '../query-client';
import { applyBookingChange, BOOKINGS_KEY } from './cache';

const ACCEPT_KEY = ['accept-booking'];
const INLINE_ERROR = { showsErrorInline: true };

function useBookingMutation<Variables>(options: UseMutationOptions<Booking, Error, Variables>) {
  const account = useAccount();
  const { queryClient } = account;
  return useMutation({
    ...options,
    // The server answers a repeated action with 200, so a lost reply is safe to retry.
    retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
    onSuccess(booking) {
      applyBookingChange(queryClient, booking);
      // A request that is answered from the list is never opened, which would leave it unread.
      markTargetRead(account, `/bookings/${booking.id}`);
    },
    // A refusal means that the cached booking is out of date.
    onError: () => void refreshQueries(queryClient, BOOKINGS_KEY),
  });
}

/** The card leaves before the reply arrives, so a failure must say whose request it was. */
export function useAcceptBooking() {
  const { api, banners } = useAccount();
  return useBookingMutation({
    mutationKey: ACCEPT_KEY,
    meta: INLINE_ERROR,
    mutationFn: ({ id }: Booking) => api.callRoute(bookingRoutes.accept, { params: { id } }),
    onSettled(_booking, error, { patient }) {
      if (!error) return;
      // Without a reply, the server may or may not have accepted the request.
      const result = isTransientError(error) ? 'is not confirmed' : 'was not accepted';
      const title = `${patient.firstName}'s request ${result}`;
      banners.showBanner({ tone: 'bad', title, body: getErrorMessage(error) });
    },
  });
}

export function useAcceptingIds(): string[] {
  return useMutationState({
    filters: { mutationKey: ACCEPT_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as Booking).id,
  });
}

export function useEndBooking(id: string, action: 'decline' | 'cancel') {
  const { api } = useAccount();
  return useBookingMutation({
    meta: INLINE_ERROR,
    mutationFn: (body: { reason: string }) =>
      api.callRoute(bookingRoutes[action], { params: { id }, body }),
  });
}

export function useCompleteBooking(id: string) {
  const { api } = useAccount();
  return useBookingMutation<void>({
    mutationFn: () => api.callRoute(bookingRoutes.complete, { params: { id } }),
  });
}

export function useCancelRestOfDay() {
  const { api, queryClient } = useAccount();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: (body: DayCancellation) => api.callRoute(bookingRoutes.cancelRestOfDay, { body }),
    onSettled: () => void refreshQueries(queryClient, BOOKINGS_KEY),
  });
}
