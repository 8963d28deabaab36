import { isolateName } from '@loupe/domain/patients/format';
import { checkRemoveBankAccount } from '@loupe/domain/wallet/rules';
import type { BankAccount } from '@loupe/domain/wallet/schemas';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { RefusalNote } from '@/components/ui/refusal-note';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { TextButton } from '@/components/ui/text-button';
import { spacing } from '@/constants/theme';
import { useRemoveBankAccount } from '@/data/bank-accounts';
import { useOfflineRefusal } from '@/data/network';
import { useProfile } from '@/data/profile';
import { useLatestWithdrawal } from '@/data/withdrawals';

import { formatMaskedNumber, formatVerification } from './labels';

export function BankAccountCard({ account }: { account: BankAccount }) {
  const { id, holderName, bankCode, verified } = account;
  const { currency } = useProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const remove = useRemoveBankAccount(id);
  const latestWithdrawal = useLatestWithdrawal();
  const offlineRefusal = useOfflineRefusal('remove this account');
  const refusal = checkRemoveBankAccount(id, latestWithdrawal, currency) ?? offlineRefusal;
  const maskedNumber = formatMaskedNumber(account);
  const closeDialog = () => setIsConfirming(false);

  return (
    <Card style={styles.card}>
      <ListRow
        title={`Account ${maskedNumber}`}
        subtitle={`${isolateName(holderName)} · ${bankCode}`}
        leading={<Avatar icon="business" />}
      />
      <Row wrap justify="space-between">
        <Tag label={formatVerification(verified)} tone={verified ? 'good' : 'neutral'} />
        <TextButton
          label="Remove"
          aria-label={`Remove account ending ${account.accountLast4}`}
          disabled={refusal !== null}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <RefusalNote refusal={refusal} />
      {isConfirming && (
        <Dialog
          title={`Remove account ${maskedNumber}?`}
          message="Past withdrawals to it stay in your history. You can add it again later."
          confirmButton={{
            label: 'Remove account',
            variant: 'danger',
            refusal,
            isLoading: remove.isPending,
            onPress: () => remove.mutate(undefined, { onSettled: closeDialog }),
          }}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
