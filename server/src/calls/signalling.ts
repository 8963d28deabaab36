import type { CallSignal } from '@loupe/domain/calls/signal';

import type { Context } from '../context';
import { createNotFoundError } from '../http/refusals';
import { type Connection, sendEvent } from '../socket/connections';
import { findRoom } from './presence';

/** Passes `signal` to the other connection in the sender's room, and to no other device. */
export function relaySignal(context: Context, sender: Connection, signal: CallSignal): void {
  const room = findRoom(context, sender);
  if (!room) throw createNotFoundError('call');

  const { negotiationId } = room;
  const recipient = room.listConnections().find((connection) => connection !== sender);
  // A signal can cross a departure or a rejoin on the wire, which is not the sender's error.
  const isStale = signal.negotiationId !== undefined && signal.negotiationId !== negotiationId;
  if (!recipient || !negotiationId || isStale) return;
  // A client may repeat its room token in every frame, and the recipient must not see it.
  sendEvent(recipient.socket, 'call.signal', { ...signal, token: undefined, negotiationId });
}
