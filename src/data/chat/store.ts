import type { OutgoingMessage } from '@loupe/domain/chat/schemas';

import type { AccountCore } from '../account';
import { openPersistedStore } from '../persisted-store';

/**
 * A message that has no receipt yet. Without `text` it is an image: its bytes are the blob named
 * `clientId`, and `imageUrl` is set once they are uploaded.
 */
export type QueuedMessage = OutgoingMessage & {
  /** Why the message was refused. The queue skips it until the user retries. */
  failureReason?: string;
};

type ChatState = {
  /** Oldest first. */
  queue: QueuedMessage[];
  /** The text in each channel's composer. */
  drafts: Record<string, string | undefined>;
};

export type ChatStore = Awaited<ReturnType<typeof openChatStore>>;

/** Everything that the practitioner wrote and the server does not have. It survives a restart. */
export async function openChatStore(account: AccountCore) {
  const { store } = await openPersistedStore<ChatState>(account, {
    storageKey: 'chat',
    initialState: { queue: [], drafts: {} },
    contentName: 'message',
  });

  function updateQueue(update: (queue: QueuedMessage[]) => QueuedMessage[]): void {
    store.setState(({ queue }) => ({ queue: update(queue) }));
  }

  return {
    store,
    setDraft: (channelId: string, text: string) =>
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [channelId]: text || undefined } })),
    addMessage: (message: QueuedMessage) => updateQueue((queue) => [...queue, message]),
    updateMessage: (clientId: string, changes: Partial<QueuedMessage>) =>
      updateQueue((queue) =>
        queue.map((message) =>
          message.clientId === clientId ? { ...message, ...changes } : message,
        ),
      ),
    removeMessage: ({ clientId, text }: QueuedMessage) => {
      updateQueue((queue) => queue.filter((message) => message.clientId !== clientId));
      if (text === undefined) void account.storage.removeBlob(clientId);
    },
  };
}
