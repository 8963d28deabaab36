import type { Logger } from 'pino';

import type { SignInLimits } from './auth/rate-limits';
import type { CallRoom } from './calls/room';
import type { Database } from './db/database';
import type { OutboxWorker } from './outbox/worker';
import type { PlatformEvent, Sms } from './outbox/messages';
import type { ConnectionRegistry } from './socket/connections';

/** The operator's coturn. `secret` is its `static-auth-secret`. */
export type TurnConfig = { urls: string[]; secret: string };

export type ServerConfig = {
  /** Has no trailing slash. */
  publicUrl: string;
  secretKey: Buffer;
  platformApiKey: string;
  officeApiKey: string;
  currency: string;
  commissionBps: number;
  databasePath: string;
  filesDirectory: string;
  signInLimits: SignInLimits;
  /** The exported web build, served under `/app`. */
  webDirectory?: string;
  /** Express's `trust proxy` value. */
  trustProxy?: number | string;
  /** Without it, a call connects only devices that can reach each other directly. */
  turn?: TurnConfig;
  /** The operator's own documents, each of which replaces a built-in legal page. */
  legalFiles?: { terms?: string; privacy?: string };
  /** Where the web build sends crash reports. */
  sentryDsn?: string;
};

/** Everything that reaches outside the process. An entry point supplies these. */
export type ServerServices = {
  /** Epoch milliseconds. The only clock that the server's rules read. */
  getNow: () => number;
  /** Each sender rejects unless the receiver accepts. A retry passes the same `messageId`. */
  sendSms: (sms: Sms, messageId: string) => Promise<void>;
  sendPlatformEvent: (event: PlatformEvent, messageId: string) => Promise<void>;
  logger: Logger;
};

/** The first parameter of every operation. */
export type Context = ServerServices & {
  config: ServerConfig;
  db: Database;
  connections: ConnectionRegistry;
  /** The occupied rooms, by booking id. */
  callRooms: Map<string, CallRoom>;
  outboxWorker: OutboxWorker;
};
