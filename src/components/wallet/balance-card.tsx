import type { Wallet } from '@loupe/domain/wallet/schemas';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/ui/amount-text';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useWallet } from '@/data/wallet';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { useWithdrawRefusal } from './use-withdraw-refusal';

// A faster refetch would make the label flicker.
const UPDATING_LABEL_DELAY_MS = 400;

export function BalanceCard({ wallet, onWithdraw }: { wallet: Wallet; onWithdraw: () => void }) {
  const formatAmount = useMoneyFormatter();
  const refusal = useWithdrawRefusal(wallet);
  const available = formatAmount(wallet.availableMinor);
  const pending = formatAmount(wallet.pendingMinor);
  const lifetime = formatAmount(wallet.lifetimeMinor);

  return (
    <HeroCard>
      <Column role="group" accessible aria-label={`Available ${available}`}>
        <Text variant="small" color="inverseText">
          Available
        </Text>
        <AmountText variant="display" color="inverseText">
          {available}
        </AmountText>
      </Column>
      <UpdatingLabel />
      <Row wrap gap="lg">
        <Touchable
          aria-label={`Pending ${pending}`}
          onPress={() => router.navigate('/wallet/pending')}
          style={styles.figure}
        >
          <Row gap="xs">
            <Text variant="caption" color="inverseText">
              Pending
            </Text>
            <Icon name="chevron-forward" size={13} color="inverseText" />
          </Row>
          <AmountText variant="subheading" color="inverseText">
            {pending}
          </AmountText>
        </Touchable>
        <Column role="group" accessible aria-label={`Lifetime ${lifetime}`} style={styles.figure}>
          <Text variant="caption" color="inverseText">
            Lifetime
          </Text>
          <AmountText variant="subheading" color="inverseText">
            {lifetime}
          </AmountText>
        </Column>
        <Button
          label="Withdraw"
          variant="inverse"
          size="compact"
          fill
          disabled={refusal !== null}
          onPress={onWithdraw}
        />
      </Row>
      {refusal && (
        <Text variant="caption" color="inverseText">
          {refusal.message}
        </Text>
      )}
    </HeroCard>
  );
}

function UpdatingLabel() {
  const isFetchSlow = useDebouncedValue(useWallet().isFetching, UPDATING_LABEL_DELAY_MS);
  if (!isFetchSlow) return null;
  return (
    <Text variant="small" color="inverseText" maxFontSizeMultiplier={1.4} style={styles.updating}>
      Updating…
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 2, justifyContent: 'center', minHeight: sizes.touchTarget, maxWidth: '100%' },
  updating: { position: 'absolute', top: spacing.gutter, right: spacing.gutter },
});
