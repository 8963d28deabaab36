import { formatDayAndTime } from '@loupe/domain/time/format';
import { isOpenWithdrawal } from '@loupe/domain/wallet/rules';
import type { Withdrawal } from '@loupe/domain/wallet/schemas';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/split-row';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii } from '@/constants/theme';
import { useToday } from '@/hooks/use-clock';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { formatMaskedNumber } from './labels';
import { WithdrawalTag } from './withdrawal-tag';

export function WithdrawalCard({ withdrawal }: { withdrawal: Withdrawal }) {
  const { id, amountMinor, createdAt, processingAt, paidAt, failureReason } = withdrawal;
  const formatAmount = useMoneyFormatter();
  const today = useToday();
  return (
    <Touchable onPress={() => router.navigate(`/wallet/withdrawals/${id}`)}>
      <Card>
        <SplitRow trailing={<WithdrawalTag status={withdrawal.status} />}>
          <Text variant="subheading">
            {formatAmount(amountMinor)} to {formatMaskedNumber(withdrawal)}
          </Text>
          <Text variant="small" color="secondaryText">
            {formatDayAndTime(createdAt, today)}
          </Text>
        </SplitRow>
        {isOpenWithdrawal(withdrawal) && (
          <Row gap="xs" aria-hidden>
            {[createdAt, processingAt, paidAt].map((reachedAt, index) => (
              <View key={index} style={[styles.step, reachedAt !== null && styles.reachedStep]} />
            ))}
          </Row>
        )}
        {failureReason !== null && (
          <Text variant="small" color="bad" numberOfLines={2}>
            {failureReason}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.divider },
  reachedStep: { backgroundColor: colors.accent },
});
