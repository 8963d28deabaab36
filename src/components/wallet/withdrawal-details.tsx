import type { Withdrawal, WithdrawalStatus } from '@loupe/domain/wallet/schemas';
import { router } from 'expo-router';

import { AmountText } from '@/components/ui/amount-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { DetailRow } from './detail-row';
import { PayeeDetails } from './payee-details';
import { WithdrawalSteps } from './withdrawal-steps';
import { WithdrawalTag } from './withdrawal-tag';

const NEXT_STEPS: Record<WithdrawalStatus, string> = {
  requested: "This amount has left your available balance. We'll tell you when it is paid.",
  processing: "We are sending this to your bank, and we'll tell you when it is paid.",
  paid: "If you can't see it in your account, give your bank the bank reference below.",
  failed:
    "The full amount went back to your available balance. Check the account's details or choose another account, then withdraw again.",
};

export function WithdrawalDetails({ withdrawal }: { withdrawal: Withdrawal }) {
  const { status, amountMinor, reference, bankReference, failureReason } = withdrawal;
  const formatAmount = useMoneyFormatter();
  return (
    <>
      <Card>
        <Row wrap justify="space-between">
          <AmountText>{formatAmount(amountMinor)}</AmountText>
          <WithdrawalTag status={status} />
        </Row>
        {failureReason !== null && <Notice tone="bad" title={failureReason} />}
        <Text color="secondaryText">{NEXT_STEPS[status]}</Text>
        {status === 'failed' && (
          <Button
            label="Check bank accounts"
            variant="tinted"
            size="compact"
            onPress={() => router.navigate('/wallet/bank-accounts')}
          />
        )}
      </Card>
      <WithdrawalSteps withdrawal={withdrawal} />
      <Card>
        <PayeeDetails payee={withdrawal} />
        {bankReference !== null && <DetailRow label="Bank reference" value={bankReference} />}
        <DetailRow label="Loupe reference" value={reference} />
      </Card>
      <Button
        label="Contact support"
        variant="secondary"
        onPress={() => router.navigate('/help/contact')}
      />
    </>
  );
}
