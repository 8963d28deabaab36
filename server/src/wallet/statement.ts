import type { Period, PeriodSummary } from '@loupe/domain/wallet/schemas';
import type { StatementEntry } from '@loupe/domain/wallet/statement';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Context } from '../context';
import { getPeriodSummary, getRunningTotals } from './totals';

const BATCH_SIZE = 100;

type EntryRow = StatementEntry & { sequence: number };
type EntryRange = Period & { practitionerId: string; lastSequence: number };

export type Statement = {
  period: Period;
  currency: string;
  summary: PeriodSummary;
  entryBatches: AsyncIterable<StatementEntry[]>;
};

/**
 * The ledger is append-only, so stopping at the entry that `summary` ends with gives a consistent
 * snapshot without holding a transaction open while the reply is sent.
 */
export function readStatement(context: Context, practitionerId: string, period: Period): Statement {
  const lastSequence = getRunningTotals(context, practitionerId, period.to).sequence;
  return {
    period,
    currency: context.config.currency,
    summary: getPeriodSummary(context, practitionerId, period),
    entryBatches: readEntryBatches(context, { ...period, practitionerId, lastSequence }),
  };
}

async function* readEntryBatches({ db }: Context, range: EntryRange) {
  let cursor = { from: range.from, afterSequence: 0 };
  while (true) {
    const rows = db.getRows<EntryRow>(
      `SELECT entry.sequence, entry.postedOn, entry.type, entry.amountMinor,
         runningFeesMinor + runningCommissionMinor + runningRefundsMinor
           + runningWithdrawalsMinor + runningReturnsMinor AS balanceMinor,
         COALESCE(bookings.reference, withdrawals.reference) AS reference,
         bookings.commissionBps, bank_accounts.accountLast4
       FROM ledger_entries AS entry
       LEFT JOIN bookings ON bookings.id = entry.bookingId
       LEFT JOIN withdrawals ON withdrawals.id = entry.withdrawalId
       LEFT JOIN bank_accounts ON bank_accounts.id = withdrawals.bankAccountId
       WHERE entry.practitionerId = :practitionerId AND entry.postedOn BETWEEN :from AND :to
         AND entry.sequence > :afterSequence AND entry.sequence <= :lastSequence
       ORDER BY entry.postedOn, entry.sequence LIMIT +:limit`,
      { ...range, ...cursor, limit: BATCH_SIZE },
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    cursor = { from: lastRow.postedOn, afterSequence: lastRow.sequence };
    await yieldToEventLoop();
  }
}
