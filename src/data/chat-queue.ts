import type { AccountCore } from './account';

export type ChatQueue = Awaited<ReturnType<typeof openChatQueue>>;

export async function openChatQueue(account: AccountCore) {
  void account;
  return { countUnsent: () => 0 };
}
