import type { Withdrawal } from './schemas';

export type WalletServerEvents = {
  'withdrawal.updated': Withdrawal;
  /** A bank account was added or removed. */
  'bank_account.updated': { id: string };
};
