import { HeroCard } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TabScreen } from '@/components/ui/tab-screen';
import { Text } from '@/components/ui/text';
import { useWallet } from '@/data/wallet';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

export default function WalletRoute() {
  const query = useWallet();
  const formatAmount = useMoneyFormatter();
  return (
    <TabScreen title="Wallet">
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {({ availableMinor }) => (
            <HeroCard>
              <Text color="inverseText">Available</Text>
              <Text variant="display" color="inverseText">
                {formatAmount(availableMinor)}
              </Text>
            </HeroCard>
          )}
        </QueryView>
      </ScrollBody>
    </TabScreen>
  );
}
