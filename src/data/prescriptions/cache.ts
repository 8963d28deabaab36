import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import type { QueryClient } from '@tanstack/react-query';

import { DETAILS_KEY, getBookingKey } from '../bookings/cache';
import { refreshQueries, updateQuery } from '../query-client';

export const PRESCRIPTIONS_KEY = ['prescriptions'];

export function refreshBooking(queryClient: QueryClient, bookingId: string): Promise<void> {
  return refreshQueries(queryClient, getBookingKey(bookingId));
}

export function findCachedPrescription(queryClient: QueryClient, id: string) {
  return queryClient
    .getQueriesData<BookingDetail>({ queryKey: DETAILS_KEY })
    .flatMap(([, booking]) => booking?.prescriptions ?? [])
    .find((prescription) => prescription.id === id);
}

export function updateCachedPrescriptions(
  queryClient: QueryClient,
  bookingId: string,
  update: (prescriptions: Prescription[]) => Prescription[],
): void {
  updateQuery<BookingDetail>(queryClient, getBookingKey(bookingId), (booking) => ({
    ...booking,
    prescriptions: update(booking.prescriptions),
  }));
}

/** Applies a reply to its cached booking, so that the next screen needs no further request. */
export function cachePrescription(queryClient: QueryClient, prescription: Prescription): void {
  const { id, bookingId, state } = prescription;
  const markReplaced = (other: Prescription): Prescription =>
    state === 'current' && other.state === 'current'
      ? { ...other, state: 'replaced', replacedById: id }
      : other;
  updateCachedPrescriptions(queryClient, bookingId, (prescriptions) =>
    [...prescriptions.filter((other) => other.id !== id).map(markReplaced), prescription].sort(
      (first, second) => first.revision - second.revision,
    ),
  );
}
