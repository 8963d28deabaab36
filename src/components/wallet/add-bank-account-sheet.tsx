import { zodResolver } from '@hookform/resolvers/zod';
import {
  createBankAccountFormSchema,
  getBankFormat,
} from '@loupe/domain/wallet/bank-account-input';
import type { BankAccount } from '@loupe/domain/wallet/schemas';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormSheet, useReportUnsavedText } from '@/components/ui/form-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { useAddBankAccount } from '@/data/bank-accounts';
import { useOfflineRefusal } from '@/data/network';
import { useProfile } from '@/data/profile';

// Keeps the keyboard from correcting or remembering an account's identifiers.
const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

type AddBankAccountSheetProps = { onAdded?: (account: BankAccount) => void; onClose: () => void };

export function AddBankAccountSheet({ onAdded, onClose }: AddBankAccountSheetProps) {
  function handleAdded(account: BankAccount) {
    onAdded?.(account);
    onClose();
  }
  return (
    <FormSheet title="Add a bank account" onClose={onClose}>
      <BankAccountForm onAdded={handleAdded} />
    </FormSheet>
  );
}

function BankAccountForm({ onAdded }: { onAdded: (account: BankAccount) => void }) {
  const { currency } = useProfile();
  const { numberLabel, isNumberDigitsOnly, codeLabel, codeHint } = getBankFormat(currency);
  const addAccount = useAddBankAccount();
  const offlineRefusal = useOfflineRefusal('add this account');
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(createBankAccountFormSchema(currency)),
    defaultValues: { holderName: '', accountNumber: '', repeatedNumber: '', bankCode: '' },
  });
  useReportUnsavedText(formState.isDirty);
  const submitForm = handleSubmit((input) => addAccount.mutate(input, { onSuccess: onAdded }));
  const numberInputMode = isNumberDigitsOnly ? 'numeric' : 'text';

  function getNextKeyProps(nextField: Parameters<typeof setFocus>[0]) {
    const onSubmitEditing = () => setFocus(nextField);
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing } as const;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="holderName"
        label="Account holder"
        hint="The name exactly as the bank has it."
        autoCapitalize="words"
        autoComplete="name"
        {...getNextKeyProps('accountNumber')}
      />
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="accountNumber"
        label={numberLabel}
        inputMode={numberInputMode}
        {...getNextKeyProps('repeatedNumber')}
      />
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="repeatedNumber"
        label="Repeat the number"
        inputMode={numberInputMode}
        {...getNextKeyProps('bankCode')}
      />
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="bankCode"
        label={codeLabel}
        hint={codeHint}
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice error={addAccount.error} />
      <Button
        label="Save account"
        refusal={offlineRefusal}
        isLoading={addAccount.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
