import { router } from 'expo-router';

import { IconButton } from '@/components/ui/icon-button';
import { QueryFallback } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TabScreen } from '@/components/ui/tab-screen';
import { WalletOverview } from '@/components/wallet/wallet-overview';
import { useWallet } from '@/data/wallet';

export default function WalletRoute() {
  const query = useWallet();
  const actions = (
    <>
      <IconButton
        icon="business-outline"
        label="Bank accounts"
        onPress={() => router.push('/wallet/bank-accounts')}
      />
      <IconButton
        icon="download-outline"
        label="Statement"
        onPress={() => router.push('/wallet/statement')}
      />
    </>
  );
  return (
    <TabScreen title="Wallet" actions={actions}>
      {query.data ? (
        <WalletOverview wallet={query.data} />
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          <QueryFallback query={query} />
        </ScrollBody>
      )}
    </TabScreen>
  );
}
