import { formatExactMoney } from '@loupe/domain/money/format';
import { formatCount } from '@loupe/domain/text/plural';
import { formatPeriod } from '@loupe/domain/wallet/periods';
import type { Period, PeriodSummary } from '@loupe/domain/wallet/schemas';
import { TOTAL_LINES } from '@loupe/domain/wallet/totals';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Heading } from '@/components/ui/heading';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';

import { DetailRow } from './detail-row';
import { AMOUNT_PLACEHOLDER } from './labels';

type StatementSummaryProps = { period: Period; summary: PeriodSummary | undefined };

export function StatementSummary({ period, summary }: StatementSummaryProps) {
  const { currency } = useProfile();
  const formatField = (field: keyof PeriodSummary) =>
    summary ? formatExactMoney(summary[field], currency) : AMOUNT_PLACEHOLDER;
  return (
    <Card aria-busy={!summary}>
      <Heading
        title={formatPeriod(period)}
        variant="subheading"
        trailing={<Tag label={summary ? formatCount(summary.visitCount, 'visit') : 'Loading…'} />}
      />
      <DetailRow label="Opening balance" value={formatField('openingBalanceMinor')} />
      {TOTAL_LINES.map(({ label, field }) => (
        <DetailRow key={label} label={label} value={formatField(field)} />
      ))}
      <Divider />
      <DetailRow label="Closing balance" value={formatField('closingBalanceMinor')} isTotal />
      <Text variant="caption" color="secondaryText">
        Balances include pending earnings. The file lists every entry and names no patient.
      </Text>
    </Card>
  );
}
