import { MAX_PAGE_SIZE } from '@loupe/domain/api/page';
import { isStillToBeHeld, OPEN_STATUSES } from '@loupe/domain/bookings/lifecycle';
import type { Booking, DayCancellation } from '@loupe/domain/bookings/schemas';
import { toLocalDate } from '@loupe/domain/time/zone';

import { blockRestOfDay } from '../availability/schedule';
import type { Context } from '../context';
import { createConflictError } from '../http/refusals';
import { getTimeZone } from '../profile/practitioners';
import { listBookings } from './list';
import { applyTransition } from './transitions';

/** Ends every booking that is still to be held today, and returns those bookings. */
export function cancelRestOfDay(
  context: Context,
  practitionerId: string,
  { reason, bookingIds }: DayCancellation,
): Booking[] {
  return context.db.runTransaction(() => {
    const bookings = listRemainingBookings(context, practitionerId);
    if (bookings.some(({ id }) => !bookingIds.includes(id))) {
      const message =
        'Another patient has just booked for today. Check the list and confirm again.';
      throw createConflictError('bookings_changed', message);
    }
    blockRestOfDay(context, practitionerId);
    return bookings.map(({ id, status }) =>
      applyTransition(context, id, {
        status: status === 'requested' ? 'declined' : 'cancelled',
        by: 'practitioner',
        reason,
      }),
    );
  });
}

function listRemainingBookings(context: Context, practitionerId: string): Booking[] {
  const now = context.getNow();
  const date = toLocalDate(now, getTimeZone(context, practitionerId));
  // One page holds them all: a 25-hour day has 100 slots of 15 minutes.
  const query = { status: [...OPEN_STATUSES], date, limit: MAX_PAGE_SIZE };
  const { items } = listBookings(context, practitionerId, query);
  return items.filter((booking) => isStillToBeHeld(booking, now));
}
