import type { BankAccount } from '@loupe/domain/wallet/schemas';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Column } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useBankAccounts } from '@/data/bank-accounts';

import { AddBankAccountSheet } from './add-bank-account-sheet';
import { formatMaskedNumber, formatVerification } from './labels';

type BankAccountPickerProps = { selectedId: string | undefined; onSelect: (id: string) => void };

export function BankAccountPicker({ selectedId, onSelect }: BankAccountPickerProps) {
  const query = useBankAccounts();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Field label="To">
      <QueryView query={query} skeleton={['row']}>
        {(accounts) => (
          <Column role="radiogroup" aria-label="Bank account">
            {accounts.map((account) => (
              <AccountOption
                key={account.id}
                account={account}
                isSelected={account.id === selectedId}
                onPress={() => onSelect(account.id)}
              />
            ))}
          </Column>
        )}
      </QueryView>
      <TextButton label="Add a bank account" icon="add" onPress={() => setIsAdding(true)} />
      {isAdding && (
        <AddBankAccountSheet
          onAdded={({ id }) => onSelect(id)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}

type AccountOptionProps = { account: BankAccount; isSelected: boolean; onPress: () => void };

function AccountOption({ account, isSelected, onPress }: AccountOptionProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <ListRow
        title={`Account ${formatMaskedNumber(account)}`}
        subtitle={`${account.bankCode} · ${formatVerification(account.verified)}`}
        leading={<Avatar icon="business" />}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'accent' : 'secondaryText'}
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: spacing.md, borderRadius: radii.field },
  selected: { backgroundColor: colors.tint },
});
