import { formatExactMoney } from '@loupe/domain/money/format';
import type { Wallet } from '@loupe/domain/wallet/schemas';
import { useState } from 'react';

import { isTransientError } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useOfflineRefusal } from '@/data/network';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { DetailRow } from './detail-row';
import { PayeeDetails } from './payee-details';
import type { WithdrawalDraft } from './withdraw-sheet';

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
  // Only being offline disables Confirm. After a lost reply, the open withdrawal may be this very
  // one, and confirming again is how the user finds that out.
  const offlineRefusal = useOfflineRefusal('withdraw');
  // Fixed at the start of the review, because the live balance would count the amount twice then.
  const [remainingMinor] = useState(wallet.availableMinor - draft.amountMinor);

  return (
    <>
      <Text variant="title">{formatExactMoney(draft.amountMinor, wallet.currency)}</Text>
      <PayeeDetails payee={draft.account} />
      <Divider />
      <DetailRow label="Available afterwards" value={formatAmount(remainingMinor)} />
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
        <ErrorNotice error={error} />
      )}
      <Text variant="small" color="secondaryText">
        A withdrawal cannot be cancelled once you confirm it.
      </Text>
      <Button
        label="Confirm withdrawal"
        refusal={offlineRefusal}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button label="Edit" variant="secondary" disabled={isPending} onPress={onEdit} />
    </>
  );
}
