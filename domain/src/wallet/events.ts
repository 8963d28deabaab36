export type WalletServerEvents = object;
