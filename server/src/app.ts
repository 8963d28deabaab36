import { toInstant } from '@loupe/domain/time/zone';
import type { Express } from 'express';

import { clearWaitingPatients } from './bookings/attendance';
import type { Context, ServerConfig, ServerServices } from './context';
import { Database } from './db/database';
import { pinDeploymentSettings } from './db/deployment';
import { createRequestHandler } from './http/request-handler';
import { OutboxWorker } from './outbox/worker';
import { ConnectionRegistry } from './socket/connections';
import { startSocketServer, type UpgradeHandler } from './socket/server';
import { startSweep } from './sweep';

type ServerApp = {
  context: Context;
  /** The listeners for an HTTP server's `request` and `upgrade` events. */
  handleRequest: Express;
  handleUpgrade: UpgradeHandler;
  close: () => Promise<void>;
};

/** Opens the database and starts the background jobs. The entry point owns the listening socket. */
export function createServerApp(config: ServerConfig, services: ServerServices): ServerApp {
  const db = new Database(config.databasePath);
  pinDeploymentSettings(db, config);
  const outboxWorker = new OutboxWorker(db, services);
  const context: Context = {
    ...services,
    config,
    db,
    outboxWorker,
    connections: new ConnectionRegistry(),
    callRooms: new Map(),
  };

  // Intl loads its data on the first use of any zone, which would otherwise stall a request.
  toInstant(services.getNow(), 'Asia/Kolkata');
  outboxWorker.resetBackoff();
  clearWaitingPatients(context);
  const stopSweep = startSweep(context);
  const socketServer = startSocketServer(context);

  return {
    context,
    handleRequest: createRequestHandler(context),
    handleUpgrade: socketServer.handleUpgrade,
    async close() {
      stopSweep();
      await socketServer.close();
      await outboxWorker.close();
      db.close();
    },
  };
}
