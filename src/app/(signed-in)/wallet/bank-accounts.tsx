import { checkAddBankAccount } from '@loupe/domain/wallet/rules';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { AddBankAccountSheet } from '@/components/wallet/add-bank-account-sheet';
import { BankAccountList } from '@/components/wallet/bank-account-list';
import { useBankAccounts } from '@/data/bank-accounts';
import { useOfflineRefusal } from '@/data/network';

export default function BankAccountsRoute() {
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
        <QueryView query={query}>{(accounts) => <BankAccountList accounts={accounts} />}</QueryView>
      </ScrollBody>
      {isAdding && <AddBankAccountSheet onClose={() => setIsAdding(false)} />}
    </StackScreen>
  );
}
