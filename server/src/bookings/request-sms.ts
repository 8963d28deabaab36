import type { Booking } from '@loupe/domain/bookings/schemas';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { formatTime } from '@loupe/domain/time/format';

import type { Context } from '../context';
import { getNotificationSettings } from '../notifications/settings';
import { enqueueSms } from '../outbox/enqueue';
import { getPractitionerRow } from '../profile/practitioners';

const MIN_INTERVAL_MS = 15 * MINUTE_MS;

/** Nothing else reaches a closed app, and an unanswered request expires within two hours. */
export function sendRequestSms(context: Context, { practitionerId, expiresAt }: Booking): void {
  const user = { role: 'practitioner', id: practitionerId } as const;
  if (context.connections.listConnections(user).length > 0) return;
  if (!getNotificationSettings(context, practitionerId).requestSms) return;
  if (!recordSendTime(context, practitionerId)) return;
  enqueueSms(context, {
    to: getPractitionerRow(context, practitionerId).phone,
    text: `You have a new booking request. Open Loupe to answer it by ${formatTime(expiresAt)}.`,
  });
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
