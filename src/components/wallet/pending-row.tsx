import { formatDayAndTime } from '@loupe/domain/time/format';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import type { TransactionRowProps } from './transaction-row';

/** An earning, headed by the time of its release. */
export function PendingRow({ transaction: { visit }, onPress }: TransactionRowProps) {
  const formatAmount = useMoneyFormatter();
  const today = useToday();
  if (!visit) return null;
  return (
    <ListRow
      title={formatDayAndTime(visit.releaseAt, today)}
      subtitle={`Visit with ${visit.patientFirstName}`}
      detail={<Text weight="semibold">{formatAmount(visit.netMinor)}</Text>}
      onPress={onPress}
    />
  );
}
