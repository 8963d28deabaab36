import type { BankAccount } from '@loupe/domain/wallet/schemas';

import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';

import { BankAccountCard } from './bank-account-card';

export function BankAccountList({ accounts }: { accounts: BankAccount[] }) {
  if (accounts.length === 0) {
    return (
      <EmptyState
        icon="business-outline"
        title="No bank account yet"
        message="Add the account that your withdrawals should go to."
      />
    );
  }
  return (
    <>
      {accounts.map((account) => (
        <BankAccountCard key={account.id} account={account} />
      ))}
      <Notice
        icon="lock-closed"
        title="Account numbers are stored encrypted"
        body="The app shows only the last four digits. An account is verified once a withdrawal to it is paid."
      />
    </>
  );
}
