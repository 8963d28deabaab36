import type { Refusal } from '@loupe/domain/api/refusal';
import { CALL_REPLACED, checkStayInCall } from '@loupe/domain/calls/rules';

import { getBookingById } from '../bookings/queries';
import type { Context } from '../context';
import { type Connection, sendEvent } from '../socket/connections';
import { verifyRoomToken } from './access';
import { loadRoom, savePresence, saveProgress } from './records';
import type { CallRoom } from './room';

// Bounds the event loop stall of one transaction.
const SWEEP_BATCH_SIZE = 50;

export function findRoom({ callRooms }: Context, connection: Connection): CallRoom | undefined {
  const { role } = connection.user;
  return [...callRooms.values()].find((room) => room.getConnection(role) === connection);
}

/** Joining again on the same connection starts a new negotiation, which repairs failed media. */
export function joinCall(context: Context, connection: Connection, token: string): void {
  const bookingId = verifyRoomToken(context, connection.user, token);
  const room = context.callRooms.get(bookingId) ?? loadRoom(context, bookingId);
  if (findRoom(context, connection) !== room) leaveCall(context, connection);

  const previousConnection = room.getConnection(connection.user.role);
  if (previousConnection && previousConnection !== connection) {
    sendEvent(previousConnection.socket, 'call.leave', { ...CALL_REPLACED, bookingId });
  }
  room.addConnection(connection, context.getNow());
  context.callRooms.set(bookingId, room);
  applyPresenceChange(context, room);
}

export function leaveCall(context: Context, connection: Connection): void {
  const room = findRoom(context, connection);
  if (!room) return;
  room.removeParticipant(connection.user.role, context.getNow());
  applyPresenceChange(context, room);
}

/** Stores every call's time together, so a crash loses one sweep interval of it at most. */
export function* sweepCalls(context: Context): Generator<void> {
  const bookingIds = [...context.callRooms.keys()];
  while (bookingIds.length > 0) {
    context.db.runTransaction(() => {
      for (const bookingId of bookingIds.splice(0, SWEEP_BATCH_SIZE)) sweepRoom(context, bookingId);
    });
    yield;
  }
}

function sweepRoom(context: Context, bookingId: string): void {
  const room = context.callRooms.get(bookingId);
  // The last person can leave between two batches.
  if (!room) return;
  const now = context.getNow();
  room.countTimeTogether(now);
  const booking = getBookingById(context, bookingId);
  const refusal = checkStayInCall(booking, room.areBothPresent(), now);
  if (refusal) closeRoom(context, room, refusal);
  else saveProgress(context, room);
}

function closeRoom(context: Context, room: CallRoom, refusal: Refusal): void {
  for (const { socket, user } of room.listConnections()) {
    room.removeParticipant(user.role, context.getNow());
    sendEvent(socket, 'call.leave', { ...refusal, bookingId: room.bookingId });
  }
  applyPresenceChange(context, room);
}

function applyPresenceChange(context: Context, room: CallRoom): void {
  const { bookingId, negotiationId, timeTogetherMs } = room;
  if (room.isEmpty()) context.callRooms.delete(bookingId);
  savePresence(context, room);
  const presence = { bookingId, isPresent: room.areBothPresent(), negotiationId, timeTogetherMs };
  for (const { socket } of room.listConnections()) sendEvent(socket, 'call.peer', presence);
}
