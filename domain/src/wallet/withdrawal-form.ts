import { z } from 'zod';

import { createAmountInputSchema } from '../money/parse';
import { checkWithdrawalAmount } from './rules';
import type { Wallet } from './schemas';

/** The input of `amountMinor` is the typed text. */
export function createWithdrawalFormSchema(wallet: Wallet) {
  return z.object({
    amountMinor: createAmountInputSchema(wallet.currency).superRefine((amountMinor, context) => {
      const refusal = checkWithdrawalAmount(amountMinor, wallet);
      if (refusal) context.addIssue({ code: 'custom', message: refusal.message });
    }),
  });
}
