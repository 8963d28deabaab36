import { getDeadline } from '@loupe/domain/bookings/lifecycle';
import { DAY_MS } from '@loupe/domain/time/durations';

import type { Context } from '../context';
import { notifyVisitLeftOpen } from './notifications';
import { getBookingById } from './queries';
import { sendDeferredRequestSms } from './request-sms';
import { applyTransition } from './transitions';

// Bounds the event loop stall of one transaction.
const BATCH_SIZE = 5;

export function* applyDueDeadlines(context: Context): Generator<void> {
  for (const runBatch of [endOverdueBookings, sendLeftOpenReminders]) {
    while (context.db.runTransaction(() => runBatch(context)) === BATCH_SIZE) yield;
  }
  context.db.runTransaction(() => sendDeferredRequestSms(context));
}

/** Returns the number of bookings that it ended. */
function endOverdueBookings(context: Context): number {
  const dueRows = context.db.getRows<{ id: string }>(
    'SELECT id FROM bookings WHERE deadlineAt <= :now ORDER BY deadlineAt LIMIT +:limit',
    { now: context.getNow(), limit: BATCH_SIZE },
  );
  let endedCount = 0;
  for (const { id } of dueRows) {
    const deadline = getDeadline(getBookingById(context, id));
    if (!deadline) continue;
    applyTransition(context, id, { status: deadline.status, by: 'system' });
    endedCount += 1;
  }
  return endedCount;
}

/**
 * No deadline ends a visit in which the two met, so the practitioner is reminded once a day.
 * Returns the number of reminders.
 */
function sendLeftOpenReminders(context: Context): number {
  const now = context.getNow();
  const dueRows = context.db.getRows<{ id: string }>(
    `UPDATE bookings SET leftOpenReminderAt = :nextReminderAt
     WHERE leftOpenReminderAt <= :now AND endedAt IS NULL RETURNING id LIMIT +:limit`,
    { now, nextReminderAt: now + DAY_MS, limit: BATCH_SIZE },
  );
  for (const { id } of dueRows) {
    notifyVisitLeftOpen(context, getBookingById(context, id));
  }
  return dueRows.length;
}
