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

/**
 * A phone that loses its signal sends no close frame, so only a missed pong reveals it. Each socket
 * has its own timer, because pinging thousands at once would stall the event loop.
 */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(timer));
}

export function startSocketServer(context: Context) {
  const server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });

  const handleUpgrade: UpgradeHandler = (request, stream, head) => {
    server.handleUpgrade(request, stream, head, (socket) => {
      startHeartbeat(socket);
      listenForFrames(context, socket);
    });
  };

  async function close(): Promise<void> {
    server.close();
    for (const socket of server.clients) socket.terminate();
    await once(server, 'close');
  }

  return { handleUpgrade, close };
}
