import type { Wallet, Withdrawal } from '@loupe/domain/wallet/schemas';
import { router } from 'expo-router';
import { useState } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useRequestWithdrawal } from '@/data/withdrawals';

import { type WithdrawalDraft, WithdrawForm } from './withdraw-form';
import { WithdrawReview } from './withdraw-review';

export function WithdrawSheet({ wallet, onClose }: { wallet: Wallet; onClose: () => void }) {
  const [draft, setDraft] = useState<WithdrawalDraft>();
  const [isReviewing, setIsReviewing] = useState(false);
  const request = useRequestWithdrawal();

  function reviewDraft(nextDraft: WithdrawalDraft) {
    request.reset();
    setDraft(nextDraft);
    setIsReviewing(true);
  }

  function confirmDraft({ amountMinor, account }: WithdrawalDraft) {
    request.mutate({ amountMinor, bankAccountId: account.id }, { onSuccess: openWithdrawal });
  }

  function openWithdrawal({ id }: Withdrawal) {
    onClose();
    router.navigate(`/wallet/withdrawals/${id}`);
  }

  // Closing during the request would hide its result.
  function closeUnlessPending() {
    if (!request.isPending) onClose();
  }

  return (
    <Sheet
      title={isReviewing ? 'Review withdrawal' : 'Withdraw'}
      hasForm
      onClose={closeUnlessPending}
    >
      {draft && isReviewing ? (
        <WithdrawReview
          draft={draft}
          wallet={wallet}
          isPending={request.isPending}
          error={request.error}
          onConfirm={() => confirmDraft(draft)}
          onEdit={() => setIsReviewing(false)}
        />
      ) : (
        <WithdrawForm wallet={wallet} draft={draft} onReview={reviewDraft} />
      )}
    </Sheet>
  );
}
