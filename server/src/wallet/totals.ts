import { addCalendarDays } from '@loupe/domain/time/calendar';
import { toNullableInstant } from '@loupe/domain/time/zone';
import { getMonthPeriod, listChartMonths } from '@loupe/domain/wallet/periods';
import type {
  LedgerTotals,
  MonthlyHistory,
  Period,
  PeriodSummary,
  Wallet,
} from '@loupe/domain/wallet/schemas';
import { sumEarnings, sumEntries } from '@loupe/domain/wallet/totals';

import type { Context } from '../context';
import { getTimeZone } from '../profile/practitioners';

export const ALL_DATES: Period = { from: '0000-01-01', to: '9999-12-31' };

/** The totals up to an entry, with that entry's position in the ledger. */
type RunningTotals = LedgerTotals & { sequence: number; postedOn: string };

const EMPTY_TOTALS: RunningTotals = {
  sequence: 0,
  postedOn: ALL_DATES.from,
  visitCount: 0,
  feesMinor: 0,
  commissionMinor: 0,
  refundsMinor: 0,
  withdrawalsMinor: 0,
  returnsMinor: 0,
};

/** Reads the last entry that was posted on or before `lastDate`. */
export function getRunningTotals(
  { db }: Context,
  practitionerId: string,
  lastDate = ALL_DATES.to,
): RunningTotals {
  const totals = db.getRow<RunningTotals>(
    `SELECT sequence, postedOn, runningVisitCount AS visitCount, runningFeesMinor AS feesMinor,
       runningCommissionMinor AS commissionMinor, runningRefundsMinor AS refundsMinor,
       runningWithdrawalsMinor AS withdrawalsMinor, runningReturnsMinor AS returnsMinor
     FROM ledger_entries WHERE practitionerId = :practitionerId AND postedOn <= :lastDate
     ORDER BY postedOn DESC, sequence DESC LIMIT 1`,
    { practitionerId, lastDate },
  );
  return totals ?? EMPTY_TOTALS;
}

export function getWallet(context: Context, practitionerId: string): Wallet {
  const totals = getRunningTotals(context, practitionerId);
  const pending = context.db.getRow<{ sumMinor: number | null; firstDueAt: number | null }>(
    `SELECT SUM(amountMinor) AS sumMinor, MIN(dueAt) AS firstDueAt FROM ledger_entries
     WHERE practitionerId = :practitionerId AND dueAt > :now`,
    { practitionerId, now: context.getNow() },
  );
  const pendingMinor = pending?.sumMinor ?? 0;
  const timeZone = getTimeZone(context, practitionerId);
  return {
    currency: context.config.currency,
    availableMinor: sumEntries(totals) - pendingMinor,
    pendingMinor,
    lifetimeMinor: sumEarnings(totals),
    nextReleaseAt: toNullableInstant(pending?.firstDueAt ?? null, timeZone),
  };
}

export function getPeriodSummary(
  context: Context,
  practitionerId: string,
  { from, to }: Period,
): PeriodSummary {
  const opening = getRunningTotals(context, practitionerId, addCalendarDays(from, -1));
  const closing = getRunningTotals(context, practitionerId, to);
  return {
    openingBalanceMinor: sumEntries(opening),
    visitCount: closing.visitCount - opening.visitCount,
    feesMinor: closing.feesMinor - opening.feesMinor,
    commissionMinor: closing.commissionMinor - opening.commissionMinor,
    refundsMinor: closing.refundsMinor - opening.refundsMinor,
    withdrawalsMinor: closing.withdrawalsMinor - opening.withdrawalsMinor,
    returnsMinor: closing.returnsMinor - opening.returnsMinor,
    closingBalanceMinor: sumEntries(closing),
  };
}

export function getMonthlyHistory(
  context: Context,
  practitionerId: string,
  lastMonth: string,
): MonthlyHistory {
  const months = listChartMonths(lastMonth).map((month) => ({
    month,
    ...getPeriodSummary(context, practitionerId, getMonthPeriod(month)),
  }));
  const firstEntry = context.db.getRow<{ month: string }>(
    `SELECT SUBSTR(postedOn, 1, 7) AS month FROM ledger_entries
     WHERE practitionerId = :practitionerId ORDER BY postedOn LIMIT 1`,
    { practitionerId },
  );
  return { months, firstMonth: firstEntry?.month ?? null };
}
