import type { Message, OutgoingMessage } from '@loupe/domain/chat/schemas';
import { SECOND_MS } from '@loupe/domain/time/durations';

import { RequestError } from './errors';
import type { SocketClient } from './socket-client';

const RECEIPT_TIMEOUT_MS = 15 * SECOND_MS;

/** Resolves with the receipt. Rejects as an HTTP request does, with a refusal or as unreachable. */
export function sendAndAwaitReceipt(socket: SocketClient, outgoing: OutgoingMessage) {
  let cleanups: (() => void)[] = [];
  return new Promise<Message>((resolve, reject) => {
    const rejectAsUnreachable = () => reject(new RequestError());
    const timer = setTimeout(rejectAsUnreachable, RECEIPT_TIMEOUT_MS);
    cleanups = [
      () => clearTimeout(timer),
      socket.addListener('disconnected', rejectAsUnreachable),
      socket.addListener('error', (refusal) => {
        if (refusal.clientId === outgoing.clientId) reject(new RequestError(undefined, refusal));
      }),
      socket.addListener('message.new', (message) => {
        if (message.clientId === outgoing.clientId) resolve(message);
      }),
    ];
    if (!socket.sendEvent('message.send', outgoing)) rejectAsUnreachable();
  }).finally(() => cleanups.forEach((cleanUp) => cleanUp()));
}
