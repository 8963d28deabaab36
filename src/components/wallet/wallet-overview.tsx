import { formatMonth } from '@loupe/domain/wallet/periods';
import type { Wallet } from '@loupe/domain/wallet/schemas';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { useBankAccounts } from '@/data/bank-accounts';
import { useTransactions } from '@/data/wallet';
import { useLatestWithdrawal } from '@/data/withdrawals';

import { BalanceCard } from './balance-card';
import { MonthCard } from './month-card';
import { TransactionList } from './transaction-list';
import { TransactionRow } from './transaction-row';
import { WithdrawSheet } from './withdraw-sheet';
import { WithdrawalCard } from './withdrawal-card';

type WalletOverviewProps = {
  wallet: Wallet;
  month: string;
  onSelectMonth: (month: string) => void;
};

export function WalletOverview({ wallet, month, onSelectMonth }: WalletOverviewProps) {
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const transactionsQuery = useTransactions(month);
  const latestWithdrawal = useLatestWithdrawal();
  // Prefetched, so that the withdraw sheet opens complete on a weak connection.
  useBankAccounts();

  const header = (
    <>
      <BalanceCard wallet={wallet} onWithdraw={() => setIsWithdrawing(true)} />
      {latestWithdrawal && latestWithdrawal.status !== 'paid' && (
        <WithdrawalCard withdrawal={latestWithdrawal} />
      )}
      <MonthCard month={month} onSelect={onSelectMonth} />
    </>
  );

  return (
    <>
      <TransactionList
        query={transactionsQuery}
        header={header}
        RowComponent={TransactionRow}
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title={`Nothing in ${formatMonth(month)}`}
            message="Each visit that you complete and each withdrawal appears here."
          />
        }
      />
      {isWithdrawing && <WithdrawSheet wallet={wallet} onClose={() => setIsWithdrawing(false)} />}
    </>
  );
}
