import { formatMonth, getMonth } from '@loupe/domain/wallet/periods';
import type { Wallet } from '@loupe/domain/wallet/schemas';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/stack';
import { useBankAccounts } from '@/data/bank-accounts';
import { useTransactions } from '@/data/wallet';
import { useLatestWithdrawal } from '@/data/withdrawals';
import { useToday } from '@/hooks/use-clock';

import { BalanceCard } from './balance-card';
import { MonthCard } from './month-card';
import { TransactionList } from './transaction-list';
import { TransactionRow } from './transaction-row';
import { WithdrawSheet } from './withdraw-sheet';
import { WithdrawalCard } from './withdrawal-card';

export function WalletOverview({ wallet }: { wallet: Wallet }) {
  const currentMonth = getMonth(useToday());
  // Null follows the current month, so an app that stays open moves on with the calendar.
  const [pastMonth, setPastMonth] = useState<string | null>(null);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const month = pastMonth ?? currentMonth;
  const transactionsQuery = useTransactions(month);
  const latestWithdrawal = useLatestWithdrawal();
  // Loaded ahead, so that the withdraw sheet opens complete on a weak connection.
  useBankAccounts();

  const header = (
    <Column gap="md">
      <BalanceCard wallet={wallet} onWithdraw={() => setIsWithdrawing(true)} />
      {latestWithdrawal && latestWithdrawal.status !== 'paid' && (
        <WithdrawalCard withdrawal={latestWithdrawal} />
      )}
      <MonthCard
        month={month}
        currentMonth={currentMonth}
        onChange={(nextMonth) => setPastMonth(nextMonth < currentMonth ? nextMonth : null)}
      />
    </Column>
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
