import type { LedgerTotals } from './schemas';

/** Fees less commission and refunds. */
export function sumEarnings({ feesMinor, commissionMinor, refundsMinor }: LedgerTotals): number {
  return feesMinor + commissionMinor + refundsMinor;
}

export function sumEntries(totals: LedgerTotals): number {
  return sumEarnings(totals) + totals.withdrawalsMinor + totals.returnsMinor;
}

/** The lines that lead from an opening balance to a closing balance. */
export const TOTAL_LINES = [
  { label: 'Fees', field: 'feesMinor' },
  { label: 'Commission', field: 'commissionMinor' },
  { label: 'Refunds', field: 'refundsMinor' },
  { label: 'Withdrawals', field: 'withdrawalsMinor' },
  { label: 'Withdrawals returned', field: 'returnsMinor' },
] as const;
