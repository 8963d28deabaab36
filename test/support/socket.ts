import { once } from 'node:events';
import { WebSocket } from 'ws';

import type { ApiClient } from './api-client';
import { waitUntil } from './wait';

type Frame = { event: string; data: any };

/** Opens a socket without authenticating it. */
export async function openSocket(server: { url: string }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  const unreadFrames: Frame[] = [];
  let closeCode: number | undefined;
  socket.on('message', (bytes: Buffer) => unreadFrames.push(JSON.parse(bytes.toString())));
  socket.on('close', (code) => (closeCode = code));
  await once(socket, 'open');

  function sendEvent(event: string, data: object) {
    socket.send(JSON.stringify({ event, data }));
  }

  /** Waits for the oldest unread frame that matches, and removes it. */
  async function readFrame(isMatch: (frame: Frame) => boolean) {
    const frame = await waitUntil(() => unreadFrames.find(isMatch));
    unreadFrames.splice(unreadFrames.indexOf(frame), 1);
    return frame;
  }

  async function readEvent(event: string) {
    return (await readFrame((frame) => frame.event === event)).data;
  }

  return {
    unreadFrames,
    sendText: (text: string) => socket.send(text),
    sendEvent,
    readFrame,
    readEvent,
    /** Removes every frame that the server has sent so far, all of which precede its next pong. */
    async readPendingFrames() {
      sendEvent('ping', {});
      await readEvent('pong');
      return unreadFrames.splice(0);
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
