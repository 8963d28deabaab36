import type { ServerEventName, ServerEvents } from '@loupe/domain/api/socket-events';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { sendEvent } from './connections';

/** Sends an event to every device of `recipient` once the current transaction commits. */
export function publishEvent<Name extends ServerEventName>(
  { db, connections }: Context,
  recipient: User,
  event: Name,
  data: ServerEvents[Name],
): void {
  db.runAfterCommit(() => {
    for (const { socket } of connections.listConnections(recipient)) sendEvent(socket, event, data);
  });
}

export function publishToPractitioner<Name extends ServerEventName>(
  context: Context,
  practitionerId: string,
  event: Name,
  data: ServerEvents[Name],
): void {
  publishEvent(context, { role: 'practitioner', id: practitionerId }, event, data);
}
