import type { Refusal } from '@loupe/domain/api/refusal';
import { checkOpenBooking } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { assertAllowed, createNotFoundError } from '../http/refusals';
import { getPractitionerStatus } from '../profile/practitioners';
import { type BookingRow, SELECT_BOOKINGS, toBooking } from './rows';

/** A user reaches only their own bookings. The other roles reach all of them. */
export type BookingViewer = User | { role: 'platform' | 'office' | 'system' };

export function getBooking({ db }: Context, viewer: BookingViewer, id: string): Booking {
  const row = db.getRow<BookingRow>(
    `${SELECT_BOOKINGS} WHERE bookings.id = :id AND CASE :role
       WHEN 'practitioner' THEN practitionerId = :viewerId
       WHEN 'patient' THEN patientId = :viewerId
       ELSE TRUE
     END`,
    { id, role: viewer.role, viewerId: 'id' in viewer ? viewer.id : null },
  );
  if (!row) throw createNotFoundError('booking');
  return toBooking(row);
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
