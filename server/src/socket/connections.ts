import {
  type ServerEventName,
  type ServerEvents,
  UNAUTHORIZED_CLOSE_CODE,
} from '@loupe/domain/api/socket-events';
import type { WebSocket } from 'ws';

import type { User, UserCaller } from '../auth/authenticate';

const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

/** An authenticated socket. It outlives the access token that opened it. */
export type Connection = { socket: WebSocket; user: UserCaller };

export function sendEvent<Name extends ServerEventName>(
  socket: WebSocket,
  event: Name,
  data: ServerEvents[Name],
): void {
  // Frames for a client that has stopped reading would otherwise accumulate without limit.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify({ event, data }));
}

function getUserKey({ role, id }: User): string {
  return `${role}:${id}`;
}

/** The open connections of each user, who may have several devices. */
export class ConnectionRegistry {
  readonly #connectionsByUser = new Map<string, Connection[]>();

  addConnection(connection: Connection): void {
    const { user } = connection;
    this.#connectionsByUser.set(getUserKey(user), [...this.listConnections(user), connection]);
  }

  removeConnection(connection: Connection): void {
    const { user } = connection;
    const remaining = this.listConnections(user).filter((other) => other !== connection);
    if (remaining.length > 0) this.#connectionsByUser.set(getUserKey(user), remaining);
    else this.#connectionsByUser.delete(getUserKey(user));
  }

  listConnections(user: User): Connection[] {
    return this.#connectionsByUser.get(getUserKey(user)) ?? [];
  }

  closeSession(practitionerId: string, sessionId: string): void {
    const connections = this.listConnections({ role: 'practitioner', id: practitionerId });
    for (const { socket, user } of connections) {
      if (user.sessionId === sessionId) socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }
}
