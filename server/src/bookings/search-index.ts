import { buildSearchText } from '@loupe/domain/bookings/filter';
import type { Booking } from '@loupe/domain/bookings/schemas';

import type { Context } from '../context';

export function indexBooking({ db }: Context, booking: Booking): void {
  const { id, practitionerId, slot } = booking;
  db.runStatement(
    `INSERT INTO booking_search (practitionerId, startAt, id, searchText)
     VALUES (:practitionerId, :startAt, :id, :searchText)
     ON CONFLICT DO UPDATE SET searchText = :searchText`,
    { practitionerId, startAt: Date.parse(slot.start), id, searchText: buildSearchText(booking) },
  );
}
