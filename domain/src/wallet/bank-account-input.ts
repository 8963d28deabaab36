import { z } from 'zod';

import { createRequiredTextSchema } from '../api/fields';
import { removeSeparators } from '../text/digits';

const INDIAN_FORMAT = {
  numberLabel: 'Account number',
  numberPattern: /^\d{9,18}$/,
  numberError: 'An account number has 9 to 18 digits.',
  isNumberDigitsOnly: true,
  codeLabel: 'IFSC',
  codeHint: 'On your cheque book or passbook, like HDFC0001234.',
  codePattern: /^[A-Z]{4}0[A-Z\d]{6}$/,
  codeError: 'An IFSC has 4 letters, a zero, then 6 letters or digits, like HDFC0001234.',
};

const GENERAL_FORMAT = {
  numberLabel: 'Account number or IBAN',
  numberPattern: /^(?=.*\d)[A-Z\d]{5,34}$/,
  numberError: 'An account number or IBAN has 5 to 34 digits and letters.',
  isNumberDigitsOnly: false,
  codeLabel: 'Bank code',
  codeHint: 'Your SWIFT code, routing number or sort code.',
  codePattern: /^[A-Z\d]{3,20}$/,
  codeError: 'A bank code has 3 to 20 letters or digits.',
};

export function getBankFormat(currency: string) {
  return currency === 'INR' ? INDIAN_FORMAT : GENERAL_FORMAT;
}

/** An identifier is a string throughout, so that it keeps its leading zeros. */
function createIdentifierSchema(missingMessage: string) {
  return createRequiredTextSchema(80, missingMessage).overwrite((text) =>
    removeSeparators(text.normalize('NFKC')).replace(/\./g, '').toUpperCase(),
  );
}

/** Normalizes the fields. `createBankAccountSchema` adds the checks that depend on the currency. */
export const bankAccountInputSchema = z.object({
  holderName: createRequiredTextSchema(120, "Enter the account holder's name.")
    .overwrite((name) => name.replace(/[\s\p{Cc}]+/gu, ' '))
    .regex(/\p{L}/u, 'Enter the name as the bank has it.'),
  accountNumber: createIdentifierSchema('Enter the account number.'),
  bankCode: createIdentifierSchema("Enter the bank's code."),
});
export type BankAccountInput = z.infer<typeof bankAccountInputSchema>;

export function createBankAccountSchema(currency: string) {
  const { numberPattern, numberError, codePattern, codeError } = getBankFormat(currency);
  const { holderName, accountNumber, bankCode } = bankAccountInputSchema.shape;
  const schema = z.object({
    holderName,
    accountNumber: accountNumber.regex(numberPattern, numberError),
    bankCode: bankCode.regex(codePattern, codeError),
  });
  // Only `accountNumber` is stored encrypted, so the number must not be repeated in another field.
  return schema.superRefine((input, context) => {
    if (!numberPattern.test(input.accountNumber)) return;
    for (const field of ['holderName', 'bankCode'] as const) {
      if (!removeSeparators(input[field]).toUpperCase().includes(input.accountNumber)) continue;
      const message = 'Leave the account number out of this field.';
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}

export function createBankAccountFormSchema(currency: string) {
  return createBankAccountSchema(currency)
    .safeExtend({ repeatedNumber: createIdentifierSchema('Enter the account number again.') })
    .refine(({ accountNumber, repeatedNumber }) => accountNumber === repeatedNumber, {
      path: ['repeatedNumber'],
      error: "The two numbers don't match.",
    });
}
