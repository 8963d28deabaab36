import { calculateCommission } from '@loupe/domain/money/commission';
import { HOUR_MS } from '@loupe/domain/time/durations';
import { toLocalDate } from '@loupe/domain/time/zone';
import type { Wallet } from '@loupe/domain/wallet/schemas';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { createNotFoundError } from '../http/refusals';
import { getTimeZone } from '../profile/practitioners';

const EARNING_HOLD_MS = 48 * HOUR_MS;

type NewEntry = {
  practitionerId: string;
  type: 'earning' | 'commission';
  amountMinor: number;
  bookingId: string;
  dueAt: number;
};
type RunningTotals = { runningBalanceMinor: number; runningLifetimeMinor: number };
type BookingTerms = { practitionerId: string; feeMinor: number; commissionBps: number };

export function postEarning(context: Context, bookingId: string): void {
  const terms = context.db.getRow<BookingTerms>(
    'SELECT practitionerId, feeMinor, commissionBps FROM bookings WHERE id = :bookingId',
    { bookingId },
  );
  if (!terms) throw createNotFoundError('booking');
  const { practitionerId, feeMinor, commissionBps } = terms;
  const entry = { practitionerId, bookingId, dueAt: context.getNow() + EARNING_HOLD_MS };
  const commissionMinor = calculateCommission(feeMinor, commissionBps);
  appendEntry(context, { ...entry, type: 'earning', amountMinor: feeMinor });
  appendEntry(context, { ...entry, type: 'commission', amountMinor: -commissionMinor });
}

export function getWallet(context: Context, practitionerId: string): Wallet {
  const totals = getRunningTotals(context, practitionerId);
  const pending = context.db.getRow<{ sumMinor: number | null }>(
    `SELECT SUM(amountMinor) AS sumMinor FROM ledger_entries
     WHERE practitionerId = :practitionerId AND dueAt > :now`,
    { practitionerId, now: context.getNow() },
  );
  const pendingMinor = pending?.sumMinor ?? 0;
  return {
    currency: context.config.currency,
    availableMinor: totals.runningBalanceMinor - pendingMinor,
    pendingMinor,
    lifetimeMinor: totals.runningLifetimeMinor,
  };
}

function appendEntry(context: Context, entry: NewEntry): void {
  const now = context.getNow();
  context.db.runStatement(
    `INSERT INTO ledger_entries (
       id, practitionerId, type, amountMinor, runningBalanceMinor, runningLifetimeMinor,
       bookingId, postedOn, dueAt, createdAt
     ) VALUES (
       :id, :practitionerId, :type, :amountMinor, :runningBalanceMinor + :amountMinor,
       :runningLifetimeMinor + :amountMinor, :bookingId, :postedOn, :dueAt, :now
     )`,
    {
      ...entry,
      ...getRunningTotals(context, entry.practitionerId),
      id: randomUUID(),
      postedOn: toLocalDate(now, getTimeZone(context, entry.practitionerId)),
      now,
    },
  );
}

function getRunningTotals({ db }: Context, practitionerId: string): RunningTotals {
  const lastEntry = db.getRow<RunningTotals>(
    `SELECT runningBalanceMinor, runningLifetimeMinor FROM ledger_entries
     WHERE practitionerId = :practitionerId ORDER BY sequence DESC LIMIT 1`,
    { practitionerId },
  );
  return lastEntry ?? { runningBalanceMinor: 0, runningLifetimeMinor: 0 };
}
