import { formatCount } from '@loupe/domain/text/plural';
import { addMonths, formatMonth, getChartLastMonth, getMonth } from '@loupe/domain/wallet/periods';
import type { MonthSummary } from '@loupe/domain/wallet/schemas';
import { sumEarnings } from '@loupe/domain/wallet/totals';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFirstMonth, useMonthlyHistory } from '@/data/wallet';
import { useToday } from '@/hooks/use-clock';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { EarningsChart } from './earnings-chart';
import { AMOUNT_PLACEHOLDER } from './labels';
import { PeriodStepper } from './period-stepper';

type MonthCardProps = { month: string; onSelect: (month: string) => void };

/** Keeps its layout while it has no data, so that the list below does not move under a tap. */
export function MonthCard({ month, onSelect }: MonthCardProps) {
  const currentMonth = getMonth(useToday());
  const firstMonth = useFirstMonth(currentMonth);
  const lastMonth = getChartLastMonth(month, currentMonth);
  const { data: history, isLoading } = useMonthlyHistory(lastMonth);
  const formatAmount = useMoneyFormatter();
  const summaries = history?.months ?? [];
  const summary = summaries.find((item) => item.month === month);

  function describeMonth(): string {
    if (!summary) return isLoading ? 'Loading…' : 'Not loaded';
    if (summary.visitCount === 0 && summary.refundsMinor === 0) return 'No visits';
    const deductions = summary.refundsMinor === 0 ? 'commission' : 'deductions';
    const visits = formatCount(summary.visitCount, 'visit');
    return `${visits} · ${formatAmount(sumEarnings(summary))} after ${deductions}`;
  }

  return (
    <Card>
      <PeriodStepper
        unit="month"
        title={formatMonth(month)}
        subtitle={describeMonth()}
        hasPrevious={month > firstMonth}
        hasNext={month < currentMonth}
        onStep={(step) => onSelect(addMonths(month, step))}
      />
      <EarningsChart
        lastMonth={lastMonth}
        summaries={summaries}
        selectedMonth={month}
        onSelect={onSelect}
      />
      <Divider />
      <MonthTotals {...summary} />
    </Card>
  );
}

function MonthTotals(totals: Partial<MonthSummary>) {
  const { feesMinor, commissionMinor, refundsMinor, withdrawalsMinor, returnsMinor } = totals;
  return (
    <Row wrap gap="md">
      <Total label="Fees" amountMinor={feesMinor} />
      <Total label="Commission" amountMinor={commissionMinor} />
      {refundsMinor ? <Total label="Refunds" amountMinor={refundsMinor} /> : null}
      <Total label="Withdrawn" amountMinor={withdrawalsMinor} />
      {returnsMinor ? <Total label="Returned" amountMinor={returnsMinor} /> : null}
    </Row>
  );
}

function Total({ label, amountMinor }: { label: string; amountMinor: number | undefined }) {
  const formatAmount = useMoneyFormatter();
  const amount = amountMinor === undefined ? AMOUNT_PLACEHOLDER : formatAmount(amountMinor);
  return (
    <Column role="group" accessible aria-label={`${label} ${amount}`} style={styles.total}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="small" weight="semibold">
        {amount}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: '30%', maxWidth: '100%' },
});
