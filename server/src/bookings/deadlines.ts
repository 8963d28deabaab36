import { getDeadline } from '@loupe/domain/bookings/lifecycle';
import { DAY_MS } from '@loupe/domain/time/durations';

import type { Context } from '../context';
import { notifyVisitLeftOpen } from './notifications';
import { getBooking } from './queries';
import { sendDeferredRequestSms } from './request-sms';
import { applyTransition } from './transitions';

// Bounds the event loop stall of one sweep. The next sweep continues a larger backlog.
const MAX_BATCH_SIZE = 200;

export function applyDueDeadlines(context: Context): void {
  context.db.runTransaction(() => {
    endOverdueBookings(context);
    sendLeftOpenReminders(context);
    sendDeferredRequestSms(context);
  });
}

function endOverdueBookings(context: Context): void {
  const dueRows = context.db.getRows<{ id: string }>(
    'SELECT id FROM bookings WHERE deadlineAt <= :now ORDER BY deadlineAt LIMIT :limit',
    { now: context.getNow(), limit: MAX_BATCH_SIZE },
  );
  for (const { id } of dueRows) {
    const deadline = getDeadline(getBooking(context, { role: 'system' }, id));
    if (deadline) applyTransition(context, id, { status: deadline.status, by: 'system' });
  }
}

/** No deadline ends a visit in which the two met, so the practitioner is reminded once a day. */
function sendLeftOpenReminders(context: Context): void {
  const now = context.getNow();
  const dueRows = context.db.getRows<{ id: string }>(
    `UPDATE bookings SET leftOpenReminderAt = :nextReminderAt
     WHERE leftOpenReminderAt <= :now AND endedAt IS NULL RETURNING id`,
    { now, nextReminderAt: now + DAY_MS },
  );
  for (const { id } of dueRows) {
    notifyVisitLeftOpen(context, getBooking(context, { role: 'system' }, id));
  }
}
