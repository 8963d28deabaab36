import { bookingRoutes } from '@loupe/domain/bookings/routes';
import type { Booking, DayCancellation } from '@loupe/domain/bookings/schemas';
import { useMutation, type UseMutationOptions, useMutationState } from '@tanstack/react-query';

import { isTransientError } from '@/api/errors';

import { useAccount } from '../account-context';
import { applyBookingChange, BOOKINGS_KEY } from './cache';
import { refreshQueries } from '../query-client';

const ACCEPT_KEY = ['accept-booking'];
const INLINE_ERROR = { showsErrorInline: true };

type Reason = { reason: string };

function useBookingMutation<Variables>(options: UseMutationOptions<Booking, Error, Variables>) {
  const { queryClient } = useAccount();
  return useMutation({
    ...options,
    // The server answers a repeated action with 200, so a lost reply is safe to retry.
    retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
    onSuccess: (booking) => applyBookingChange(queryClient, booking),
    // A refusal means that the cached booking is out of date.
    onError: () => void refreshQueries(queryClient, BOOKINGS_KEY),
  });
}

export function useAcceptBooking() {
  const { api } = useAccount();
  return useBookingMutation({
    mutationKey: ACCEPT_KEY,
    mutationFn: (id: string) => api.callRoute(bookingRoutes.accept, { params: { id } }),
  });
}

export function useAcceptingIds(): string[] {
  return useMutationState({
    filters: { mutationKey: ACCEPT_KEY, status: 'pending' },
    select: ({ state }) => state.variables as string,
  });
}

export function useDeclineBooking(id: string) {
  const { api } = useAccount();
  return useBookingMutation({
    meta: INLINE_ERROR,
    mutationFn: (body: Reason) => api.callRoute(bookingRoutes.decline, { params: { id }, body }),
  });
}

export function useCancelBooking(id: string) {
  const { api } = useAccount();
  return useBookingMutation({
    meta: INLINE_ERROR,
    mutationFn: (body: Reason) => api.callRoute(bookingRoutes.cancel, { params: { id }, body }),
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
