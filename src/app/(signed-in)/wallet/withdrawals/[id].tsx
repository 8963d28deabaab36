import { useLocalSearchParams } from 'expo-router';

import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { WithdrawalDetails } from '@/components/wallet/withdrawal-details';
import { useWithdrawal } from '@/data/withdrawals';

export default function WithdrawalRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWithdrawal(id);
  return (
    <StackScreen title="Withdrawal">
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={['text', 'list', 'text']}>
          {(withdrawal) => <WithdrawalDetails withdrawal={withdrawal} />}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
