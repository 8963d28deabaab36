import { formatCount } from '@loupe/domain/text/plural';
import { addMonths, formatMonth, getChartLastMonth } from '@loupe/domain/wallet/periods';
import type { MonthSummary } from '@loupe/domain/wallet/schemas';
import { sumEarnings } from '@loupe/domain/wallet/totals';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useMonthlyHistory } from '@/data/wallet';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { EarningsChart } from './earnings-chart';
import { PeriodStepper } from './period-stepper';

type MonthCardProps = { month: string; currentMonth: string; onChange: (month: string) => void };

export function MonthCard({ month, currentMonth, onChange }: MonthCardProps) {
  const { data: history, isFetching } = useMonthlyHistory(getChartLastMonth(month, currentMonth));
  const formatAmount = useMoneyFormatter();
  const summary = history?.months.find((item) => item.month === month);

  function describeMonth(): string {
    if (!summary) return isFetching ? 'Loading totals…' : "Totals didn't load. Pull down to retry.";
    if (summary.visitCount === 0 && summary.refundsMinor === 0) return 'No visits';
    const deductions = summary.refundsMinor === 0 ? 'commission' : 'commission and refunds';
    const visits = formatCount(summary.visitCount, 'visit');
    return `${visits} · ${formatAmount(sumEarnings(summary))} after ${deductions}`;
  }

  return (
    <Card>
      <PeriodStepper
        unit="month"
        title={formatMonth(month)}
        subtitle={describeMonth()}
        hasPrevious={month > (history?.firstMonth ?? month)}
        hasNext={month < currentMonth}
        onStep={(step) => onChange(addMonths(month, step))}
      />
      {history && summary && (
        <>
          <EarningsChart months={history.months} selectedMonth={month} onSelect={onChange} />
          <Divider />
          <MonthTotals summary={summary} />
        </>
      )}
    </Card>
  );
}

function MonthTotals({ summary }: { summary: MonthSummary }) {
  return (
    <Row wrap gap="md" justify="space-between">
      <Total label="Fees" amountMinor={summary.feesMinor} />
      <Total label="Commission" amountMinor={summary.commissionMinor} />
      {summary.refundsMinor !== 0 && <Total label="Refunds" amountMinor={summary.refundsMinor} />}
      <Total label="Payouts" amountMinor={summary.withdrawalsMinor} />
      {summary.returnsMinor !== 0 && <Total label="Returned" amountMinor={summary.returnsMinor} />}
    </Row>
  );
}

function Total({ label, amountMinor }: { label: string; amountMinor: number }) {
  const formatAmount = useMoneyFormatter();
  const amount = formatAmount(amountMinor);
  return (
    <Column role="group" accessible aria-label={`${label} ${amount}`}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="small" weight="semibold">
        {amount}
      </Text>
    </Column>
  );
}
