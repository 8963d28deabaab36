import type { Refusal } from '@loupe/domain/api/refusal';
import { checkOpenBooking } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { assertAllowed, createNotFoundError } from '../http/refusals';
import { getPractitionerStatus } from '../profile/practitioners';
import { type BookingRow, SELECT_BOOKINGS, toBooking } from './rows';

/** A user reaches only their own bookings. The other roles reach all of them. */
export type BookingViewer = User | { role: 'platform' | 'office' };

export function getBooking(context: Context, viewer: BookingViewer, id: string): Booking {
  if (!('id' in viewer)) return getBookingById(context, id);
  const ownerColumn = viewer.role === 'patient' ? 'patientId' : 'practitionerId';
  const sql = `${SELECT_BOOKINGS} WHERE bookings.id = :id AND ${ownerColumn} = :ownerId`;
  return readBooking(context, sql, { id, ownerId: viewer.id });
}

/** Checks no owner, so `id` must not come from a user's request. */
export function getBookingById(context: Context, id: string): Booking {
  return readBooking(context, `${SELECT_BOOKINGS} WHERE bookings.id = :id`, { id });
}

/** Also refuses an old booking to a practitioner who is suspended or under review. */
export function getAccessibleBooking(context: Context, user: User, id: string): Booking {
  const booking = getBooking(context, user, id);
  if (user.role === 'practitioner') assertAllowed(checkPractitionerAccess(context, booking));
  return booking;
}

export function checkPractitionerAccess(context: Context, booking: Booking): Refusal | null {
  const status = getPractitionerStatus(context, booking.practitionerId);
  return checkOpenBooking(booking, status, context.getNow());
}

/** Refuses a practitioner who can open none of the patient's bookings. */
export function assertPatientAccess(context: Context, practitionerId: string, patientId: string) {
  const sql = `${SELECT_BOOKINGS} WHERE patientId = :patientId AND practitionerId = :practitionerId
    ORDER BY endedAt DESC NULLS FIRST LIMIT 1`;
  const latestBooking = readBooking(context, sql, { patientId, practitionerId });
  assertAllowed(checkPractitionerAccess(context, latestBooking));
}

function readBooking({ db }: Context, sql: string, params: Record<string, string>): Booking {
  const row = db.getRow<BookingRow>(sql, params);
  if (!row) throw createNotFoundError('booking');
  return toBooking(row);
}
