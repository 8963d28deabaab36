import { formatExactMoney } from '@loupe/domain/money/format';
import { checkWithdrawalAmount } from '@loupe/domain/wallet/rules';
import type { Wallet } from '@loupe/domain/wallet/schemas';
import { useState } from 'react';

import { isTransientError } from '@/api/errors';
import { AmountText } from '@/components/ui/amount-text';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { Notice } from '@/components/ui/notice';
import { RefusalNote } from '@/components/ui/refusal-note';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOfflineRefusal } from '@/data/network';
import { useIsDoubleTapPossible } from '@/hooks/use-is-double-tap-possible';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { DetailRow } from './detail-row';
import { PayeeDetails } from './payee-details';
import { useWithdrawRefusal } from './use-withdraw-refusal';
import type { WithdrawalDraft } from './withdraw-form';

type WithdrawReviewProps = {
  draft: WithdrawalDraft;
  wallet: Wallet;
  isPending: boolean;
  error: Error | null;
  onConfirm: () => void;
  onEdit: () => void;
};

export function WithdrawReview(props: WithdrawReviewProps) {
  const { draft, wallet, isPending, error, onConfirm, onEdit } = props;
  const formatAmount = useMoneyFormatter();
  const offlineRefusal = useOfflineRefusal('withdraw');
  const walletRefusal =
    useWithdrawRefusal(wallet) ?? checkWithdrawalAmount(draft.amountMinor, wallet);
  const isDoubleTapPossible = useIsDoubleTapPossible();
  const [balanceAtConfirmMinor, setBalanceAtConfirmMinor] = useState(wallet.availableMinor);

  // Until a reply arrives, `wallet` may already include this withdrawal. It must then neither be
  // debited again on screen nor block the retry that reveals the outcome.
  const isOutcomeUnknown = isPending || isTransientError(error);
  const balanceMinor = isOutcomeUnknown ? balanceAtConfirmMinor : wallet.availableMinor;
  const refusal = isOutcomeUnknown ? offlineRefusal : walletRefusal;

  function confirmWithdrawal() {
    setBalanceAtConfirmMinor(balanceMinor);
    onConfirm();
  }

  return (
    <>
      <AmountText>{formatExactMoney(draft.amountMinor, wallet.currency)}</AmountText>
      <PayeeDetails payee={draft.account} />
      <Divider />
      {!refusal && (
        <DetailRow
          label="Available afterwards"
          value={formatAmount(balanceMinor - draft.amountMinor)}
        />
      )}
      {!draft.account.verified && (
        <Notice title="This account is not yet verified. Check its details before you confirm." />
      )}
      {isTransientError(error) ? (
        <Notice
          tone="bad"
          title="We couldn't confirm your withdrawal"
          body="Confirm again. If it already went through, it won't be made twice."
        />
      ) : (
        <ErrorNotice error={refusal ? null : error} />
      )}
      <Text variant="small" color="secondaryText">
        A withdrawal cannot be cancelled once you confirm it.
      </Text>
      <RefusalNote refusal={refusal} />
      <FontScaleLimit>
        <Row>
          <Button label="Edit" variant="secondary" disabled={isPending} onPress={onEdit} />
          <Button
            label="Confirm withdrawal"
            fill
            disabled={refusal !== null || isDoubleTapPossible}
            isLoading={isPending}
            onPress={confirmWithdrawal}
          />
        </Row>
      </FontScaleLimit>
    </>
  );
}
