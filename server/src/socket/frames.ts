import {
  authFrameSchema,
  type ClientEventName,
  type ClientEvents,
  clientEventSchemas,
  type Frame,
  frameSchema,
  UNAUTHORIZED_CLOSE_CODE,
} from '@loupe/domain/api/socket-events';
import { SECOND_MS } from '@loupe/domain/time/durations';
import type { WebSocket } from 'ws';
import { z } from 'zod';

import { findTokenOwner, type UserCaller } from '../auth/authenticate';
import type { Context } from '../context';
import { toRefusalError } from '../http/error-handler';
import { assertAllowed, createInvalidFieldError, createUnauthorizedError } from '../http/refusals';
import { parseInput } from '../http/validation';
import { type Connection, sendEvent } from './connections';
import { eventHandlers, handleConnect, handleDisconnect } from './handlers';
import { createFrameRateLimiter } from './rate-limit';

const AUTH_TIMEOUT_MS = 10 * SECOND_MS;
const clientIdSchema = z.object({ clientId: z.string().max(128) });

/** Authenticates `socket` by its first frame, and dispatches the frames that follow. */
export function listenForFrames(context: Context, socket: WebSocket): void {
  let connection: Connection | undefined;
  const authTimer = setTimeout(() => socket.terminate(), AUTH_TIMEOUT_MS);
  const checkFrameRate = createFrameRateLimiter();

  socket.on('message', (bytes: Buffer) => {
    // ws keeps emitting frames while a close handshake, such as one after sign-out, is pending.
    if (socket.readyState !== socket.OPEN) return;
    const rateRefusal = checkFrameRate(context.getNow());
    let frame: Frame | undefined;
    try {
      // A frame over the limit is still parsed, so that its refusal can name its `clientId`.
      frame = parseFrame(bytes);
      assertAllowed(rateRefusal);
      if (connection) return dispatchFrame(context, connection, frame);
      connection = { socket, user: authenticateFrame(context, frame) };
      clearTimeout(authTimer);
      handleConnect(context, connection);
    } catch (error) {
      const { refusal } = toRefusalError(error, context.logger);
      sendEvent(socket, 'error', { ...refusal, ...clientIdSchema.safeParse(frame?.data).data });
      if (!connection) socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  });

  socket.on('close', () => {
    clearTimeout(authTimer);
    try {
      if (connection) handleDisconnect(context, connection);
    } catch (error) {
      context.logger.error({ err: error }, 'disconnect handler failed');
    }
  });

  // ws closes the socket after a protocol error, but an unhandled 'error' would end the process.
  socket.on('error', (error) => context.logger.debug({ err: error }, 'socket protocol error'));
}

function parseFrame(bytes: Buffer): Frame {
  try {
    return frameSchema.parse(JSON.parse(bytes.toString()));
  } catch {
    throw createInvalidFieldError('event', 'A frame must be JSON of the form {event, data}.');
  }
}

function authenticateFrame(context: Context, { event, data }: Frame): UserCaller {
  const token = event === 'auth' ? authFrameSchema.safeParse(data).data?.token : undefined;
  const user = token && findTokenOwner(context, token);
  if (!user) throw createUnauthorizedError();
  return user;
}

function isClientEventName(event: string): event is ClientEventName {
  return Object.hasOwn(clientEventSchemas, event);
}

function dispatchFrame(context: Context, connection: Connection, { event, data }: Frame): void {
  if (!isClientEventName(event)) throw createInvalidFieldError('event', 'That event is unknown.');
  runHandler(context, connection, event, parseInput(clientEventSchemas[event], data ?? {}));
}

function runHandler<Name extends ClientEventName>(
  context: Context,
  connection: Connection,
  event: Name,
  data: ClientEvents[Name],
): void {
  eventHandlers[event](context, connection, data);
}
