import type { Notification } from '@loupe/domain/notifications/schemas';

import type { AuthorizedClient } from '@/api/authorized-client';
import type { SocketClient } from '@/api/socket-client';

/** The `data` of a system notification. The app opens `targetRoute` when the user taps it. */
export type NotificationTarget = { targetRoute: string; id?: string };

/** Delivers notifications through the operating system, each with a `NotificationTarget`. */
export interface PushGateway {
  /** Asks for permission and starts delivery to this device. */
  register(): Promise<void>;
  /** Returns the function that removes `handler`. */
  onNotification(handler: (notification: Notification) => void): () => void;
}

/** Called once for each sign-in. The gateway stops delivery when `signal` aborts. */
export type CreatePushGateway = (account: {
  api: AuthorizedClient;
  socket: SocketClient;
  signal: AbortSignal;
}) => PushGateway;
