import { formatExactMoney } from '@loupe/domain/money/format';
import { formatCount } from '@loupe/domain/text/plural';
import { formatPeriod } from '@loupe/domain/wallet/periods';
import type { Period, PeriodSummary } from '@loupe/domain/wallet/schemas';
import { listTotalLines } from '@loupe/domain/wallet/totals';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Heading } from '@/components/ui/heading';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';

import { DetailRow } from './detail-row';

export function StatementSummary({ period, summary }: { period: Period; summary: PeriodSummary }) {
  const { currency } = useProfile();
  const formatAmount = (amountMinor: number) => formatExactMoney(amountMinor, currency);
  return (
    <Card>
      <Heading
        title={formatPeriod(period)}
        variant="subheading"
        trailing={<Tag label={formatCount(summary.visitCount, 'visit')} />}
      />
      <DetailRow label="Opening balance" value={formatAmount(summary.openingBalanceMinor)} />
      {listTotalLines(summary).map(({ label, amountMinor }) => (
        <DetailRow key={label} label={label} value={formatAmount(amountMinor)} />
      ))}
      <Divider />
      <DetailRow
        label="Closing balance"
        value={formatAmount(summary.closingBalanceMinor)}
        isTotal
      />
      <Text variant="caption" color="secondaryText">
        Balances include pending earnings. The file lists every entry and names no patient.
      </Text>
    </Card>
  );
}
