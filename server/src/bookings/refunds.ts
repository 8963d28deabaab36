import type { Actor, Booking } from '@loupe/domain/bookings/schemas';

import type { Context } from '../context';
import { enqueuePlatformEvent } from '../outbox/enqueue';
import type { RefundReasonCode } from '../outbox/messages';

/** Asks the platform to return the full fee. The primary key of `refunds` forbids a second one. */
export function requestRefund(
  context: Context,
  { id: bookingId, feeMinor: amountMinor, attendance }: Booking,
  reason: RefundReasonCode,
  by: Actor,
): void {
  const refund = { bookingId, amountMinor, reason };
  context.db.runStatement(
    `INSERT INTO refunds (bookingId, amountMinor, reasonCode, createdAt)
     VALUES (:bookingId, :amountMinor, :reason, :now)`,
    { ...refund, now: context.getNow() },
  );
  enqueuePlatformEvent(context, 'refund.requested', { ...refund, by, attendance });
}
