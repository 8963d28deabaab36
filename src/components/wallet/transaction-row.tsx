import { formatMoney, formatSignedMoney } from '@loupe/domain/money/format';
import { formatDayAndMonth, formatRelativeDay } from '@loupe/domain/time/format';
import type { Transaction } from '@loupe/domain/wallet/schemas';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import type { IconName } from '@/components/ui/icon';
import { SplitRow } from '@/components/ui/split-row';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing, type Tone } from '@/constants/theme';
import { useProfile } from '@/data/profile';
import { useToday } from '@/hooks/use-clock';

import { formatMaskedNumber } from './labels';

// Below this width, at the user's text size, the text needs the space that the icon would take.
const MIN_WIDTH_FOR_ICON = 360;

const WITHDRAWAL_STATE_LABELS: Partial<Record<Transaction['state'], string>> = {
  pending: 'On its way',
  paid: 'Paid',
  failed: 'Failed',
};

type RowContent = {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  amountMinor: number;
  /** Replaces the posting date while the amount is pending. */
  releaseNote?: string;
};

function getRowContent(transaction: Transaction, currency: string): RowContent {
  const { type, state, visit, amountMinor } = transaction;
  if (visit && type === 'earning') {
    const fee = formatMoney(visit.feeMinor, currency);
    const isAwaitingRelease = state === 'pending' && visit.refundedAt === null;
    return {
      icon: 'videocam-outline',
      title: `Visit with ${visit.patientFirstName}`,
      subtitle: `${fee} − ${formatMoney(visit.commissionMinor, currency)} commission`,
      amountMinor: visit.netMinor,
      releaseNote: isAwaitingRelease ? `from ${formatDayAndMonth(visit.releaseAt)}` : undefined,
    };
  }
  if (visit) {
    const subtitle = `Visit with ${visit.patientFirstName}`;
    return { icon: 'arrow-undo-outline', tone: 'caution', title: 'Refund', subtitle, amountMinor };
  }
  const account = formatMaskedNumber(transaction);
  if (type === 'reversal') {
    const title = 'Withdrawal returned';
    return {
      icon: 'arrow-down',
      tone: 'good',
      title,
      subtitle: `Not paid to ${account}`,
      amountMinor,
    };
  }
  return {
    icon: 'arrow-up',
    tone: state === 'failed' ? 'bad' : 'accent',
    title: 'Withdrawal',
    subtitle: `To ${account} · ${WITHDRAWAL_STATE_LABELS[state]}`,
    amountMinor,
  };
}

export type TransactionRowProps = { transaction: Transaction; onPress: () => void };

export function TransactionRow({ transaction, onPress }: TransactionRowProps) {
  const { currency } = useProfile();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const { icon, tone, title, subtitle, amountMinor, releaseNote } = getRowContent(
    transaction,
    currency,
  );
  const amount = (
    <Text weight="semibold" color={amountMinor > 0 ? 'good' : 'text'}>
      {formatSignedMoney(amountMinor, currency)}
    </Text>
  );
  const date = (
    <Text variant="small" color={releaseNote ? 'caution' : 'secondaryText'}>
      {releaseNote ?? formatRelativeDay(transaction.postedOn, today)}
    </Text>
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {width / fontScale >= MIN_WIDTH_FOR_ICON && <Avatar icon={icon} tone={tone} />}
      <Column fill>
        <SplitRow trailing={amount}>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
        </SplitRow>
        <SplitRow trailing={date}>
          <Text variant="small" color="secondaryText">
            {subtitle}
          </Text>
        </SplitRow>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
