import { getJoinWindow } from '@loupe/domain/bookings/lifecycle';
import { checkJoin } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import type { CallAccess, IceServer } from '@loupe/domain/calls/schemas';
import { MINUTE_MS, SECOND_MS } from '@loupe/domain/time/durations';
import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';

import type { User } from '../auth/authenticate';
import { getBooking } from '../bookings/queries';
import type { Context, TurnConfig } from '../context';
import { deriveKey, hashText } from '../crypto';
import { assertAllowed, createNotFoundError } from '../http/refusals';

// Lets a join in the window's last second finish allocating its relay.
const TURN_GRACE_MS = MINUTE_MS;

export function issueCallAccess(context: Context, user: User, bookingId: string): CallAccess {
  const booking = getJoinableBooking(context, user, bookingId);
  const { turn } = context.config;
  const expiresAt = getJoinWindow(booking).closesAt + TURN_GRACE_MS;
  return {
    token: signRoomToken(context, user, booking.id),
    iceServers: turn ? [createIceServer(turn, expiresAt)] : [],
  };
}

/** Returns the id of the booking whose room `token` opens for `user` now, or throws. */
export function verifyRoomToken(context: Context, user: User, token: string): string {
  const [bookingId = ''] = token.split('.');
  const expectedToken = signRoomToken(context, user, bookingId);
  if (!timingSafeEqual(hashText(token), hashText(expectedToken))) throw createNotFoundError('call');
  return getJoinableBooking(context, user, bookingId).id;
}

function getJoinableBooking(context: Context, user: User, bookingId: string): Booking {
  const booking = getBooking(context, user, bookingId);
  assertAllowed(checkJoin(booking, context.getNow()));
  return booking;
}

/** The token carries no expiry, because every join checks the booking's join window again. */
function signRoomToken({ config }: Context, user: User, bookingId: string): string {
  const signature = createHmac('sha256', deriveKey(config.secretKey, 'room-token'))
    .update(JSON.stringify([bookingId, user.role, user.id]))
    .digest('base64url');
  return `${bookingId}.${signature}`;
}

/** Credentials for coturn's `use-auth-secret` mode. coturn logs usernames, so this one is random. */
function createIceServer({ urls, secret }: TurnConfig, expiresAt: number): IceServer {
  const username = `${Math.ceil(expiresAt / SECOND_MS)}:${randomUUID()}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return { urls, username, credential };
}
