import type { Booking } from '@loupe/domain/bookings/schemas';

export function PatientCall({ booking }: { booking: Booking }) {
  return void booking;
}
