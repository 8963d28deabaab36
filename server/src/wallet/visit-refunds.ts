import type { Booking } from '@loupe/domain/bookings/schemas';

import { getBookingById } from '../bookings/queries';
import { requestRefund } from '../bookings/refunds';
import { addTimelineEvent } from '../bookings/timeline';
import { syncBooking } from '../bookings/transitions';
import type { Context } from '../context';
import { createConflictError } from '../http/refusals';
import { postRefund } from './ledger';
import { notifyVisitRefunded } from './notifications';

/** The patient gets the full fee, and the practitioner gives up only the net earning. */
export function refundVisit(context: Context, id: string, reason: string): Booking {
  return context.db.runTransaction(() => {
    const booking = getBookingById(context, id);
    if (booking.status !== 'completed') {
      const message = 'Only a completed visit can be refunded. Any other is refunded when it ends.';
      throw createConflictError('not_completed', message);
    }
    if (booking.isRefunded) return booking;

    requestRefund(context, booking, 'office_refund', 'office');
    const netMinor = postRefund(context, id);
    addTimelineEvent(context, id, { type: 'refunded', by: 'office', reason });
    notifyVisitRefunded(context, booking, netMinor);
    return syncBooking(context, id);
  });
}
