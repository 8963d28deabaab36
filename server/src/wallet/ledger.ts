// Every write to the ledger. Call each function inside the transaction that causes its entries.
import { calculateCommission } from '@loupe/domain/money/commission';
import { HOUR_MS } from '@loupe/domain/time/durations';
import { toLocalDate } from '@loupe/domain/time/zone';
import { EARNING_HOLD_HOURS } from '@loupe/domain/wallet/rules';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { createNotFoundError } from '../http/refusals';
import { getTimeZone } from '../profile/practitioners';
import { getRunningTotals } from './totals';

/** Each kind of entry, with its published `type` and the running total that it adds to. */
const ENTRY_KINDS = {
  fee: { type: 'earning', total: 'feesMinor' },
  commission: { type: 'commission', total: 'commissionMinor' },
  refund: { type: 'reversal', total: 'refundsMinor' },
  withdrawal: { type: 'withdrawal', total: 'withdrawalsMinor' },
  return: { type: 'reversal', total: 'returnsMinor' },
} as const;

type VisitSource = { practitionerId: string; bookingId: string; dueAt: number };
type WithdrawalSource = { practitionerId: string; withdrawalId: string };
type BookingTerms = { practitionerId: string; feeMinor: number; commissionBps: number };

export function postEarning(context: Context, bookingId: string): void {
  const terms = context.db.getRow<BookingTerms>(
    'SELECT practitionerId, feeMinor, commissionBps FROM bookings WHERE id = :bookingId',
    { bookingId },
  );
  if (!terms) throw createNotFoundError('booking');
  const { practitionerId, feeMinor, commissionBps } = terms;
  const dueAt = context.getNow() + EARNING_HOLD_HOURS * HOUR_MS;
  const source = { practitionerId, bookingId, dueAt };
  appendEntry(context, source, 'fee', feeMinor);
  appendEntry(context, source, 'commission', -calculateCommission(feeMinor, commissionBps));
}

/**
 * Returns the net amount that it reverses. The reversal shares its earning's `dueAt`, so it debits
 * whichever balance the earning is in.
 */
export function postRefund(context: Context, bookingId: string): number {
  const earning = context.db.getRow<VisitSource & { netMinor: number }>(
    `SELECT practitionerId, bookingId, dueAt, SUM(amountMinor) AS netMinor FROM ledger_entries
     WHERE bookingId = :bookingId GROUP BY bookingId`,
    { bookingId },
  );
  if (!earning) throw new Error(`Booking ${bookingId} has no earning to reverse`);
  appendEntry(context, earning, 'refund', -earning.netMinor);
  return earning.netMinor;
}

export function postWithdrawal(
  context: Context,
  source: WithdrawalSource,
  amountMinor: number,
): void {
  appendEntry(context, source, 'withdrawal', -amountMinor);
}

export function postReturn(context: Context, source: WithdrawalSource, amountMinor: number): void {
  appendEntry(context, source, 'return', amountMinor);
}

function appendEntry(
  context: Context,
  source: VisitSource | WithdrawalSource,
  kind: keyof typeof ENTRY_KINDS,
  amountMinor: number,
): void {
  const { type, total } = ENTRY_KINDS[kind];
  const now = context.getNow();
  const previous = getRunningTotals(context, source.practitionerId);
  const today = toLocalDate(now, getTimeZone(context, source.practitionerId));
  context.db.runStatement(
    `INSERT INTO ledger_entries (
       id, practitionerId, type, amountMinor, bookingId, withdrawalId, postedOn, dueAt, createdAt,
       runningVisitCount, runningFeesMinor, runningCommissionMinor, runningRefundsMinor,
       runningWithdrawalsMinor, runningReturnsMinor
     ) VALUES (
       :id, :practitionerId, :type, :amountMinor, :bookingId, :withdrawalId, :postedOn, :dueAt, :now,
       :visitCount, :feesMinor, :commissionMinor, :refundsMinor, :withdrawalsMinor, :returnsMinor
     )`,
    {
      ...previous,
      [total]: previous[total] + amountMinor,
      visitCount: previous.visitCount + (kind === 'fee' ? 1 : 0),
      bookingId: null,
      withdrawalId: null,
      dueAt: null,
      ...source,
      id: randomUUID(),
      type,
      amountMinor,
      // A change of time zone can move the local date back. Posting dates never decrease, because
      // a backdated entry would change the opening balance of the entries after it.
      postedOn: today > previous.postedOn ? today : previous.postedOn,
      now,
    },
  );
}
