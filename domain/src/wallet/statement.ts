import { formatCommissionRate } from '../money/commission';
import type { Period, Transaction } from './schemas';

/** Only what is fixed when an entry is posted, so a past statement never changes. */
export type StatementEntry = Pick<
  Transaction,
  'type' | 'postedOn' | 'reference' | 'amountMinor' | 'accountLast4'
> & { commissionBps: number | null; balanceMinor: number };

export function describeEntry({ type, commissionBps, accountLast4 }: StatementEntry): string {
  switch (type) {
    case 'earning':
      return 'Visit fee';
    case 'commission':
      return `Commission at ${formatCommissionRate(commissionBps ?? 0)}`;
    case 'withdrawal':
      return `Withdrawal to account ending ${accountLast4}`;
    case 'reversal':
      return accountLast4 ? 'Withdrawal returned' : 'Visit refunded less commission';
  }
}

export function getStatementFileName({ from, to }: Period, extension: 'csv' | 'pdf'): string {
  return `loupe-statement-${from}-to-${to}.${extension}`;
}
