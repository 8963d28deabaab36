import { getChatPath } from '@loupe/domain/chat/routes';
import { SECOND_MS } from '@loupe/domain/time/durations';

import { getErrorMessage, hasErrorCode, isTransientError } from '@/api/errors';
import { sendAndAwaitReceipt } from '@/api/message-receipt';

import type { AccountCore } from '../account';
import { addToHistory } from './history';
import { uploadQueuedImage } from './images';
import type { ChatStore, QueuedMessage } from './store';

const RETRY_DELAY_MS = 5 * SECOND_MS;

type Attempt = { clientId: string; abortController: AbortController };

/**
 * Sends the queue whenever the socket is ready. A channel has one message in flight at a time,
 * which keeps its order, and a slow upload in one channel does not delay another.
 */
export function startChatDelivery(account: AccountCore, chatStore: ChatStore): void {
  const { socket, queryClient, banners } = account;
  const { store, updateMessage, removeMessage } = chatStore;
  const attemptsByChannel = new Map<string, Attempt>();

  function startAttempts(): void {
    if (!socket.isReady) return;
    for (const message of store.getState().queue) {
      const isNext = !message.failureReason && !attemptsByChannel.has(message.channelId);
      if (isNext) void runAttempt(message);
    }
  }

  async function runAttempt(message: QueuedMessage): Promise<void> {
    const { channelId, clientId } = message;
    const abortController = new AbortController();
    const { signal } = abortController;
    attemptsByChannel.set(channelId, { clientId, abortController });
    try {
      await deliverMessage(message, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (!isRetryable(error)) markFailed(message, getErrorMessage(error));
      // After a disconnection there is no delay, because `ready` starts the next attempt.
      else if (socket.isReady) await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    } finally {
      attemptsByChannel.delete(channelId);
      startAttempts();
    }
  }

  async function deliverMessage(message: QueuedMessage, signal: AbortSignal): Promise<void> {
    const { channelId, clientId, text } = message;
    let { imageUrl } = message;
    if (text === undefined && imageUrl === undefined) {
      imageUrl = await uploadQueuedImage(account, clientId, signal);
      if (signal.aborted) return;
      updateMessage(clientId, { imageUrl });
    }
    const receipt = await sendAndAwaitReceipt(socket, { channelId, clientId, text, imageUrl });
    // The queued copy stays on screen until the history has the message.
    await addToHistory(queryClient, receipt);
    removeMessage(message);
  }

  function markFailed({ channelId, clientId }: QueuedMessage, failureReason: string): void {
    updateMessage(clientId, { failureReason });
    banners.showBanner({
      tone: 'bad',
      title: 'A message was not sent',
      body: failureReason,
      targetRoute: getChatPath(channelId),
    });
  }

  function abortAttemptsNotIn(queue: QueuedMessage[]): void {
    for (const { clientId, abortController } of attemptsByChannel.values()) {
      if (!queue.some((message) => message.clientId === clientId)) abortController.abort();
    }
  }

  socket.addListener('ready', startAttempts);
  account.signal.addEventListener('abort', () => abortAttemptsNotIn([]));
  store.subscribe(({ queue }) => {
    abortAttemptsNotIn(queue);
    startAttempts();
  });
}

function isRetryable(error: unknown): boolean {
  return isTransientError(error) || hasErrorCode(error, 'too_many_frames');
}
