import { checkAddBankAccount } from '@loupe/domain/wallet/rules';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useBankAccounts } from '@/data/bank-accounts';
import { useOfflineRefusal } from '@/data/network';

import { AddBankAccountSheet } from './add-bank-account-sheet';
import { BankAccountList } from './bank-account-list';

export function BankAccountsScreen() {
  const query = useBankAccounts();
  const [isAdding, setIsAdding] = useState(false);
  const offlineRefusal = useOfflineRefusal('add an account');
  const addButton = (
    <Button
      label="Add a bank account"
      icon="add"
      refusal={checkAddBankAccount(query.data?.length ?? 0) ?? offlineRefusal}
      onPress={() => setIsAdding(true)}
    />
  );
  return (
    <StackScreen title="Bank accounts" footer={addButton}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={['card']}>
          {(accounts) => <BankAccountList accounts={accounts} />}
        </QueryView>
      </ScrollBody>
      {isAdding && <AddBankAccountSheet onClose={() => setIsAdding(false)} />}
    </StackScreen>
  );
}
