import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LocalFile } from '@/lib/local-file';
import { readTemporaryFile } from '@/lib/temporary-file';

import type { AccountCore } from '../account';
import { useAccount } from '../account-context';
import { startChatDelivery } from './delivery';
import { addToHistory } from './history';
import { openChatStore, type QueuedMessage } from './store';
import { subscribeToUnreadCounts } from './unread';

export type ChatQueue = Awaited<ReturnType<typeof openChatQueue>>;

/** Every outgoing message passes through this queue, online or not. */
export async function openChatQueue(account: AccountCore) {
  const { socket, queryClient, storage } = account;
  const chatStore = await openChatStore(account);
  const { store, setDraft, addMessage, updateMessage, removeMessage } = chatStore;

  socket.addListener('message.new', (message) => void addToHistory(queryClient, message));
  subscribeToUnreadCounts(account);
  startChatDelivery(account, chatStore);

  function enqueueText(channelId: string, text: string): void {
    addMessage({ channelId, clientId: randomUUID(), text });
  }

  async function enqueueImage(channelId: string, image: LocalFile): Promise<void> {
    const clientId = randomUUID();
    await storage.setBlob(clientId, await readTemporaryFile(image));
    addMessage({ channelId, clientId });
  }

  function retryMessage({ clientId }: QueuedMessage): void {
    updateMessage(clientId, { failureReason: undefined });
  }

  /** Moves the text of a composer that has closed into the thread, where it can still be read. */
  function keepDraftAsFailed(channelId: string, failureReason: string): void {
    const text = store.getState().drafts[channelId]?.trim();
    if (!text) return;
    addMessage({ channelId, clientId: randomUUID(), text, failureReason });
    setDraft(channelId, '');
  }

  /** Text that is still in a composer counts as one message. */
  function countUnsent(): number {
    const { queue, drafts } = store.getState();
    return queue.length + Object.values(drafts).filter((text) => text?.trim()).length;
  }

  return {
    store,
    setDraft,
    enqueueText,
    enqueueImage,
    retryMessage,
    removeMessage,
    keepDraftAsFailed,
    countUnsent,
  };
}

/** Oldest first. */
export function useQueuedMessages(channelId: string): QueuedMessage[] {
  return useStore(
    useAccount().chatQueue.store,
    useShallow(({ queue }) => queue.filter((message) => message.channelId === channelId)),
  );
}

export function useChatDraft(channelId: string): [string, (text: string) => void] {
  const { store, setDraft } = useAccount().chatQueue;
  const draft = useStore(store, ({ drafts }) => drafts[channelId] ?? '');
  return [draft, (text) => setDraft(channelId, text)];
}
