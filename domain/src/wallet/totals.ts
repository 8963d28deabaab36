import type { LedgerTotals } from './schemas';

/** Fees less commission and refunds. */
export function sumEarnings({ feesMinor, commissionMinor, refundsMinor }: LedgerTotals): number {
  return feesMinor + commissionMinor + refundsMinor;
}

export function sumEntries(totals: LedgerTotals): number {
  return sumEarnings(totals) + totals.withdrawalsMinor + totals.returnsMinor;
}

/** The lines that lead from an opening balance to a closing balance. */
export function listTotalLines(totals: LedgerTotals) {
  return [
    { label: 'Fees', amountMinor: totals.feesMinor },
    { label: 'Commission', amountMinor: totals.commissionMinor },
    { label: 'Refunds', amountMinor: totals.refundsMinor },
    { label: 'Withdrawals', amountMinor: totals.withdrawalsMinor },
    { label: 'Withdrawals returned', amountMinor: totals.returnsMinor },
  ];
}
