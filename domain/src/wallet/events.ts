import type { Withdrawal } from './schemas';

export type WalletServerEvents = { 'withdrawal.updated': Withdrawal };
