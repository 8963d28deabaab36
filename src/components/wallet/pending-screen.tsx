import { EARNING_HOLD_HOURS } from '@loupe/domain/wallet/rules';

import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { StackScreen } from '@/components/ui/stack-screen';
import { usePendingEarnings, useWallet } from '@/data/wallet';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { PendingRow } from './pending-row';
import { TransactionList } from './transaction-list';

export function PendingScreen() {
  const wallet = useWallet().data;
  const query = usePendingEarnings();
  const formatAmount = useMoneyFormatter();
  return (
    <StackScreen
      title="Pending"
      subtitle={wallet && `${formatAmount(wallet.pendingMinor)} after commission`}
    >
      <TransactionList
        query={query}
        RowComponent={PendingRow}
        header={
          <Notice
            icon="time"
            title={`An earning becomes available ${EARNING_HOLD_HOURS} hours after its visit is completed.`}
          />
        }
        emptyState={
          <EmptyState
            icon="hourglass-outline"
            title="Nothing is pending"
            message="Your next completed visit will appear here."
          />
        }
      />
    </StackScreen>
  );
}
