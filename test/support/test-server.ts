import { createServerApp } from '@loupe/server/app';
import type { ServerConfig } from '@loupe/server/context';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import type { TestContext } from 'node:test';
import { pino } from 'pino';

import { applyClockChange } from '../../dev/server/clock-change';
import { createReceivers, createTemporaryConfig } from '../../dev/server/stand-ins';
import { createApiClient } from './api-client';
import { waitUntil } from './wait';

/** Monday 11 January 2027, 09:00 in Kolkata. */
const START_TIME = Date.parse('2027-01-11T09:00:00+05:30');

export type TestServerOptions = Partial<ServerConfig> & {
  /** Stores the database in a file, which `restart` needs. */
  isPersistent?: boolean;
};
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server app on loopback, with in-memory SQLite and a clock that only the test moves. */
export async function startTestServer({ isPersistent, ...overrides }: TestServerOptions = {}) {
  const httpServer = createServer((request, response) => {
    // After a restart, fetch would reuse a pooled connection that the server has closed.
    if (isPersistent) response.setHeader('connection', 'close');
    app.handleRequest(request, response);
  });
  httpServer.on('upgrade', (request, stream, head) => app.handleUpgrade(request, stream, head));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = httpServer.address();
  const url = `http://127.0.0.1:${port}`;

  const config = { ...createTemporaryConfig(url), ...overrides };
  if (isPersistent) config.databasePath = path.join(config.filesDirectory, 'loupe.db');
  const { smsGateway, platformWebhook } = createReceivers();
  const logLines: string[] = [];
  let now = START_TIME;
  const services = {
    getNow: () => now,
    sendSms: smsGateway.receiveMessage,
    sendPlatformEvent: platformWebhook.receiveMessage,
    logger: pino({ level: 'debug' }, { write: (line) => void logLines.push(line) }),
  };
  let app = createServerApp(config, services);

  async function stop() {
    if (!httpServer.listening) return;
    httpServer.close().closeAllConnections();
    await app.close();
  }

  function setTime(time: number | string) {
    now = new Date(time).getTime();
    if (httpServer.listening) applyClockChange(app.context);
  }

  return {
    url,
    config,
    services,
    smsGateway,
    platformWebhook,
    logLines,
    anonymous: createApiClient(url),
    platform: createApiClient(url, () => config.platformApiKey),
    office: createApiClient(url, () => config.officeApiKey),
    getContext: () => app.context,
    getNow: () => now,
    /** Moves the clock, sweeps, and tells connected apps the new time. */
    setTime,
    advanceTime: (durationMs: number) => setTime(now + durationMs),
    /** Moves the clock without a sweep, to test a deadline that has passed but is not applied. */
    advanceTimeWithoutSweep: (durationMs: number) => void (now += durationMs),
    /** Waits for the outbox to drain, and returns the data of the events of `type`. */
    async listPlatformEvents(type: string) {
      const sql = "SELECT 1 FROM outbox WHERE destination = 'platform'";
      await waitUntil(() => !app.context.db.getRow(sql));
      return platformWebhook.messages
        .filter((event) => event.type === type)
        .map(({ data }) => data);
    },
    stop,
    async restart() {
      await stop();
      app = createServerApp(config, services);
      await once(httpServer.listen(port, '127.0.0.1'), 'listening');
    },
    /** Fails the test if the server logged an error, because that means a 500 or a failed job. */
    async close() {
      await stop();
      rmSync(config.filesDirectory, { recursive: true });
      const errorLines = logLines.filter((line) => JSON.parse(line).level >= 50);
      if (errorLines.length > 0) throw new Error(`Server logged errors:\n${errorLines.join('')}`);
    },
  };
}

/** Starts a server that closes when the `node:test` test ends. */
export async function setUpServer(testContext: TestContext, options?: TestServerOptions) {
  const server = await startTestServer(options);
  testContext.after(() => server.close());
  return server;
}
