import { getMonth, getMonthPeriod, truncatePeriod } from '@loupe/domain/wallet/periods';
import { useState } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { StatementActions } from '@/components/wallet/statement-actions';
import { StatementPeriod } from '@/components/wallet/statement-period';
import { StatementSummary } from '@/components/wallet/statement-summary';
import { usePeriodSummary } from '@/data/statements';
import { useToday } from '@/hooks/use-clock';

export default function StatementRoute() {
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState(() => getMonthPeriod(getMonth(today)));
  const period = truncatePeriod(selectedPeriod, today);
  const query = usePeriodSummary(period);
  return (
    <StackScreen
      title="Statement"
      footer={<StatementActions period={period} summary={query.data} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <StatementPeriod period={selectedPeriod} onChange={setSelectedPeriod} />
        <QueryView query={query}>
          {(summary) => <StatementSummary period={period} summary={summary} />}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
