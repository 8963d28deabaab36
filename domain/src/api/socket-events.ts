import { z } from 'zod';

import type { Booking } from '../bookings/schemas';
import { callClientEventSchemas, type CallServerEvents } from '../calls/events';
import { chatClientEventSchemas, type ChatServerEvents } from '../chat/events';
import type { Notification } from '../notifications/schemas';
import type { WalletServerEvents } from '../wallet/events';
import type { Refusal } from './refusal';

export const SOCKET_PATH = '/ws';

/** Close code for a missing, expired or revoked token. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const frameSchema = z.object({ event: z.string().max(50), data: z.unknown().optional() });
export type Frame = z.infer<typeof frameSchema>;

/** The data of `auth`, which must be a connection's first frame. */
export const authFrameSchema = z.object({ token: z.string().max(200) });

/** The data of each event that a client may send once it is authenticated. */
export const clientEventSchemas = {
  ping: z.object({}),
  ...callClientEventSchemas,
  ...chatClientEventSchemas,
};
export type ClientEventName = keyof typeof clientEventSchemas;
export type ClientEvents = {
  [Name in ClientEventName]: z.output<(typeof clientEventSchemas)[Name]>;
};

type CoreServerEvents = {
  /** `now` is the server's clock, with which a client corrects its own. */
  ready: { now: string };
  pong: { now: string };
  error: Refusal & { clientId?: string };
  'booking.updated': Booking;
  'notification.new': Notification;
};

/** The data of each event that the server sends. */
export type ServerEvents = CoreServerEvents &
  CallServerEvents &
  ChatServerEvents &
  WalletServerEvents;
export type ServerEventName = keyof ServerEvents;
