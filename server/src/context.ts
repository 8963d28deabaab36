import type { Logger } from 'pino';

import type { SignInLimits } from './auth/rate-limits';
import type { Database } from './db/database';
import type { OutboxWorker } from './outbox/worker';
import type { PlatformEvent, Sms } from './outbox/messages';
import type { ConnectionRegistry } from './socket/connections';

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
  outboxWorker: OutboxWorker;
};
