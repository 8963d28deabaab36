import type { AccountCore } from './account';
import { subscribeToUnreadCounts } from './chat-unread';

export type ChatQueue = Awaited<ReturnType<typeof openChatQueue>>;

export async function openChatQueue(account: AccountCore) {
  subscribeToUnreadCounts(account);
  return { countUnsent: () => 0 };
}
