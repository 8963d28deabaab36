import { getMonth } from '@loupe/domain/wallet/periods';
import { router } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { QueryFallback } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TabScreen } from '@/components/ui/tab-screen';
import { useWallet } from '@/data/wallet';
import { useToday } from '@/hooks/use-clock';

import { WalletOverview } from './wallet-overview';

export function WalletScreen() {
  const query = useWallet();
  const currentMonth = getMonth(useToday());
  // Null selects the current month, which can change while the app is open.
  const [pastMonth, setPastMonth] = useState<string | null>(null);
  const month = pastMonth ?? currentMonth;

  const actions = (
    <>
      <IconButton
        icon="business-outline"
        label="Bank accounts"
        onPress={() => router.navigate('/wallet/bank-accounts')}
      />
      <IconButton
        icon="download-outline"
        label="Statement"
        onPress={() => router.navigate(`/wallet/statement?month=${month}`)}
      />
    </>
  );
  return (
    <TabScreen title="Wallet" actions={actions}>
      {query.data ? (
        <WalletOverview
          wallet={query.data}
          month={month}
          onSelectMonth={(nextMonth) => setPastMonth(nextMonth < currentMonth ? nextMonth : null)}
        />
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          <QueryFallback query={query} skeleton={['hero', 'text', 'list']} />
        </ScrollBody>
      )}
    </TabScreen>
  );
}
