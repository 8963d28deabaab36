import { once } from 'node:events';
import { WebSocket } from 'ws';

import type { ApiClient } from './api-client';
import { waitUntil } from './wait';

/** Opens a socket without authenticating it. */
export async function openSocket(server: { url: string }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  const unreadFrames: { event: string; data: any }[] = [];
  let closeCode: number | undefined;
  socket.on('message', (bytes: Buffer) => unreadFrames.push(JSON.parse(bytes.toString())));
  socket.on('close', (code) => (closeCode = code));
  await once(socket, 'open');

  return {
    unreadFrames,
    sendText: (text: string) => socket.send(text),
    sendEvent: (event: string, data: object) => socket.send(JSON.stringify({ event, data })),
    /** Waits for the oldest unread frame of `event`, removes it and returns its data. */
    async readEvent(event: string) {
      const frame = await waitUntil(() => unreadFrames.find((item) => item.event === event));
      unreadFrames.splice(unreadFrames.indexOf(frame), 1);
      return frame.data;
    },
    waitForClose: () => waitUntil(() => closeCode),
    close: () => socket.close(),
  };
}

export async function connectSocket(server: { url: string }, client: Pick<ApiClient, 'getToken'>) {
  const socket = await openSocket(server);
  socket.sendEvent('auth', { token: await client.getToken() });
  await socket.readEvent('ready');
  return socket;
}
