import type { ClientEventName, ClientEvents } from '@loupe/domain/api/socket-events';
import { toInstant } from '@loupe/domain/time/zone';

import { joinCall, leaveCall } from '../calls/presence';
import { relaySignal } from '../calls/signalling';
import { sendMessage } from '../chat/sending';
import type { Context } from '../context';
import { getTimeZone } from '../profile/practitioners';
import { type Connection, sendEvent } from './connections';

type EventHandler<Name extends ClientEventName> = (
  context: Context,
  connection: Connection,
  data: ClientEvents[Name],
) => void;

/** The socket's route table. A handler refuses a frame by throwing, as an endpoint does. */
export const eventHandlers: { [Name in ClientEventName]: EventHandler<Name> } = {
  ping: (context, connection) => sendServerTime(context, connection, 'pong'),
  'call.join': (context, connection, { token }) => joinCall(context, connection, token),
  'call.signal': relaySignal,
  'call.leave': leaveCall,
  'message.send': (context, { user }, outgoing) => sendMessage(context, user, outgoing),
};

export function handleConnect(context: Context, connection: Connection): void {
  context.connections.addConnection(connection);
  sendServerTime(context, connection, 'ready');
}

export function handleDisconnect(context: Context, connection: Connection): void {
  context.connections.removeConnection(connection);
  leaveCall(context, connection);
}

function sendServerTime(context: Context, { socket, user }: Connection, event: 'ready' | 'pong') {
  const timeZone = user.role === 'practitioner' ? getTimeZone(context, user.id) : 'UTC';
  sendEvent(socket, event, { now: toInstant(context.getNow(), timeZone) });
}
