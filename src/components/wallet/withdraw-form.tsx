import { zodResolver } from '@hookform/resolvers/zod';
import { formatAmountInput, getCurrencySymbol } from '@loupe/domain/money/format';
import { getMinimumWithdrawal } from '@loupe/domain/wallet/rules';
import type { BankAccount, Wallet } from '@loupe/domain/wallet/schemas';
import { createWithdrawalFormSchema } from '@loupe/domain/wallet/withdrawal-form';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { typography } from '@/constants/theme';
import { useBankAccounts } from '@/data/bank-accounts';
import { useLatestWithdrawal } from '@/data/withdrawals';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { BankAccountPicker } from './bank-account-picker';
import { useWithdrawRefusal } from './use-withdraw-refusal';

// Long enough that "6" is not called too small while "600" is being typed.
const ERROR_DELAY_MS = 900;
// The field clips a longer amount on a 320-point screen.
const MAX_LARGE_TYPE_LENGTH = 9;
const NO_ACCOUNT_REFUSAL = { code: 'no_bank_account', message: 'Add a bank account to continue.' };

export type WithdrawalDraft = { amountMinor: number; account: BankAccount };

type WithdrawFormProps = {
  wallet: Wallet;
  /** The values to start from, after going back from the review. */
  draft: WithdrawalDraft | undefined;
  onReview: (draft: WithdrawalDraft) => void;
};

export function WithdrawForm({ wallet, draft, onReview }: WithdrawFormProps) {
  const { currency, availableMinor } = wallet;
  const availableInput = formatAmountInput(availableMinor, currency);
  const formatAmount = useMoneyFormatter();
  const refusal = useWithdrawRefusal(wallet);
  const [account, selectAccount] = useSelectedAccount(draft?.account.id);
  const hasNoAccount = useBankAccounts().data?.length === 0;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createWithdrawalFormSchema(wallet)),
    defaultValues: { amountMinor: draft ? formatAmountInput(draft.amountMinor, currency) : '' },
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });

  const submitForm = handleSubmit(({ amountMinor }) => {
    Keyboard.dismiss();
    if (account) onReview({ amountMinor, account });
  });

  function fillAvailableBalance() {
    setValue('amountMinor', availableInput, { shouldValidate: true });
  }

  return (
    <>
      <FontScaleLimit>
        <FormTextField
          control={control}
          name="amountMinor"
          label="Amount"
          hint={`${formatAmount(availableMinor)} available`}
          inputMode="decimal"
          autoComplete="off"
          placeholder="0"
          style={[
            styles.amount,
            availableInput.length > MAX_LARGE_TYPE_LENGTH && styles.longAmount,
          ]}
          leading={<Text variant="heading">{getCurrencySymbol(currency)}</Text>}
          trailing={<TextButton label="All" onPress={fillAvailableBalance} style={styles.all} />}
          onSubmitEditing={() => void submitForm()}
        />
      </FontScaleLimit>
      <BankAccountPicker selectedId={account?.id} onSelect={selectAccount} />
      <Text variant="small" color="secondaryText">
        Minimum {formatAmount(getMinimumWithdrawal(currency))}. One withdrawal at a time.
      </Text>
      <Button
        label="Review withdrawal"
        refusal={refusal ?? (hasNoAccount ? NO_ACCOUNT_REFUSAL : null)}
        disabled={!account}
        onPress={() => void submitForm()}
      />
    </>
  );
}

/** Defaults to the account that was last paid, then to any verified one, then to the newest. */
function useSelectedAccount(initialId: string | undefined) {
  const [selectedId, setSelectedId] = useState(initialId);
  const accounts = useBankAccounts().data ?? [];
  const lastUsedId = useLatestWithdrawal()?.bankAccountId;
  const account =
    accounts.find(({ id }) => id === selectedId) ??
    accounts.find(({ id, verified }) => verified && id === lastUsedId) ??
    accounts.find(({ verified }) => verified) ??
    accounts.at(-1);
  return [account, setSelectedId] as const;
}

const styles = StyleSheet.create({
  amount: {
    minHeight: 64,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  },
  longAmount: { fontSize: typography.heading.fontSize },
  all: { justifyContent: 'flex-end' },
});
