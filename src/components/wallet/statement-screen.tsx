import { getMonth, getMonthPeriod, truncatePeriod } from '@loupe/domain/wallet/periods';
import { useState } from 'react';

import { QueryFallback } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { usePeriodSummary } from '@/data/statements';
import { useToday } from '@/hooks/use-clock';

import { StatementActions } from './statement-actions';
import { StatementPeriod } from './statement-period';
import { StatementSummary } from './statement-summary';

export function StatementScreen({ initialMonth }: { initialMonth?: string }) {
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState(
    getMonthPeriod(initialMonth ?? getMonth(today)),
  );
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
