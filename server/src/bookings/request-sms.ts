import type { Booking } from '@loupe/domain/bookings/schemas';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { formatTime } from '@loupe/domain/time/format';

import type { Context } from '../context';
import { getNotificationSettings } from '../notifications/settings';
import { enqueueSms } from '../outbox/enqueue';
import { getPractitionerRow } from '../profile/practitioners';
import { listBookings } from './list';

const MIN_INTERVAL_MS = 15 * MINUTE_MS;

/** Nothing else reaches a closed app, and an unanswered request expires within two hours. */
export function sendRequestSms(context: Context, { practitionerId, expiresAt }: Booking): void {
  const user = { role: 'practitioner', id: practitionerId } as const;
  if (context.connections.listConnections(user).length > 0) return;
  if (!getNotificationSettings(context, practitionerId).requestSms) return;
  if (!recordSendTime(context, practitionerId)) return deferSms(context, practitionerId);
  enqueueSms(context, {
    to: getPractitionerRow(context, practitionerId).phone,
    text: `You have a new booking request. Open Loupe to answer it by ${formatTime(expiresAt)}.`,
  });
}

/** Announces the requests that the rate limit left without an SMS, once the limit allows it. */
export function sendDeferredRequestSms(context: Context): void {
  const dueRows = context.db.getRows<{ practitionerId: string; sentAt: number }>(
    `UPDATE request_sms_times SET isDeferred = 0
     WHERE isDeferred = 1 AND sentAt <= :latestSentAt RETURNING practitionerId, sentAt`,
    { latestSentAt: context.getNow() - MIN_INTERVAL_MS },
  );
  for (const { practitionerId, sentAt } of dueRows) {
    const { items } = listBookings(context, practitionerId, { status: ['requested'], limit: 1 });
    // An SMS adds nothing while the request that expires first has already been announced.
    if (items[0] && Date.parse(items[0].createdAt) > sentAt) sendRequestSms(context, items[0]);
  }
}

function deferSms({ db }: Context, practitionerId: string): void {
  const sql = 'UPDATE request_sms_times SET isDeferred = 1 WHERE practitionerId = :practitionerId';
  db.runStatement(sql, { practitionerId });
}

/** Returns false, and records nothing, if the last SMS was less than `MIN_INTERVAL_MS` ago. */
function recordSendTime(context: Context, practitionerId: string): boolean {
  const changedRowCount = context.db.runStatement(
    `INSERT INTO request_sms_times (practitionerId, sentAt) VALUES (:practitionerId, :now)
     ON CONFLICT DO UPDATE SET sentAt = :now WHERE sentAt <= :now - :minIntervalMs`,
    { practitionerId, now: context.getNow(), minIntervalMs: MIN_INTERVAL_MS },
  );
  return changedRowCount === 1;
}
