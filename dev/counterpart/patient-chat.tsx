import type { Booking } from '@loupe/domain/bookings/schemas';

export function PatientChat({ booking }: { booking: Booking }) {
  return void booking;
}
