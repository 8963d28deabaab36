import { SOCKET_PATH } from '@loupe/domain/api/socket-events';
import { SECOND_MS } from '@loupe/domain/time/durations';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { type WebSocket, WebSocketServer } from 'ws';

import type { Context } from '../context';
import { listenForFrames } from './frames';

const MAX_FRAME_BYTES = 128 * 1024;
const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

export type UpgradeHandler = (request: IncomingMessage, stream: Duplex, head: Buffer) => void;

export function startSocketServer(context: Context) {
  const server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });

  // A phone that loses its signal sends no close frame, so only a missed pong reveals it.
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  const heartbeatTimer = setInterval(() => {
    for (const socket of server.clients) {
      if (socketsAwaitingPong.has(socket)) socket.terminate();
      socketsAwaitingPong.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_INTERVAL_MS);

  const handleUpgrade: UpgradeHandler = (request, stream, head) => {
    server.handleUpgrade(request, stream, head, (socket) => {
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      listenForFrames(context, socket);
    });
  };

  async function close(): Promise<void> {
    clearInterval(heartbeatTimer);
    server.close();
    for (const socket of server.clients) socket.terminate();
    await once(server, 'close');
  }

  return { handleUpgrade, close };
}
