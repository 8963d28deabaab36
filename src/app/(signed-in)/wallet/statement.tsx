import { monthSchema } from '@loupe/domain/api/fields';
import { getMonth, getMonthPeriod, truncatePeriod } from '@loupe/domain/wallet/periods';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { QueryFallback } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { StatementActions } from '@/components/wallet/statement-actions';
import { StatementPeriod } from '@/components/wallet/statement-period';
import { StatementSummary } from '@/components/wallet/statement-summary';
import { usePeriodSummary } from '@/data/statements';
import { useToday } from '@/hooks/use-clock';

export default function StatementRoute() {
  const today = useToday();
  const initialMonth = monthSchema.safeParse(useLocalSearchParams().month).data ?? getMonth(today);
  const [selectedPeriod, setSelectedPeriod] = useState(getMonthPeriod(initialMonth));
  const period = truncatePeriod(selectedPeriod, today);
  const query = usePeriodSummary(period);
  return (
    <StackScreen
      title="Statement"
      footer={<StatementActions period={period} summary={query.data} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <StatementPeriod period={period} onChange={setSelectedPeriod} />
        {query.data || query.isLoading ? (
          <StatementSummary period={period} summary={query.data} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
