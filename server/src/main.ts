import { SECOND_MS } from '@loupe/domain/time/durations';
import { once } from 'node:events';
import { mkdirSync, readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { destination, type Logger, pino } from 'pino';

import { createServerApp } from './app';
import { DEFAULT_SIGN_IN_LIMITS } from './auth/rate-limits';
import type { ServerConfig } from './context';
import {
  DATABASE_FILE_NAME,
  FILES_DIRECTORY_NAME,
  restrictNewFilesToOwner,
} from './data-directory';
import { describeError } from './errors';
import { createWebhookSender } from './outbox/webhook-sender';
import { parseSettings, type Settings } from './settings';

const SHUTDOWN_GRACE_MS = 2 * SECOND_MS;
const MAX_BUFFERED_LOG_BYTES = 1024 * 1024;

function buildConfig(settings: Settings): ServerConfig {
  const { TURN_URLS, TURN_SECRET } = settings;
  return {
    publicUrl: settings.PUBLIC_URL,
    secretKey: settings.SECRET_KEY,
    platformApiKey: settings.PLATFORM_API_KEY,
    officeApiKey: settings.OFFICE_API_KEY,
    currency: settings.CURRENCY,
    commissionBps: settings.COMMISSION_BPS,
    databasePath: path.resolve(settings.DATA_DIR, DATABASE_FILE_NAME),
    filesDirectory: path.resolve(settings.DATA_DIR, FILES_DIRECTORY_NAME),
    signInLimits: DEFAULT_SIGN_IN_LIMITS,
    // The build writes the web app beside this bundle.
    webDirectory: path.join(__dirname, 'web'),
    trustProxy: settings.TRUST_PROXY,
    turn: TURN_URLS && TURN_SECRET ? { urls: TURN_URLS, secret: TURN_SECRET } : undefined,
    legalFiles: { terms: settings.TERMS_FILE, privacy: settings.PRIVACY_FILE },
    sentryDsn: settings.SENTRY_DSN,
  };
}

function createHttpServer({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings): http.Server {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return http.createServer();
  try {
    return https.createServer({
      cert: readFileSync(TLS_CERT_FILE),
      key: readFileSync(TLS_KEY_FILE),
    });
  } catch (cause) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be a readable, matching PEM pair', {
      cause,
    });
  }
}

/** The listeners stay, because Ctrl-C under npm sends SIGINT twice and a second would kill. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

function createLogger(): Logger {
  const stdout = destination({ sync: true, maxLength: MAX_BUFFERED_LOG_BYTES });
  // Without a listener, a log file on a full disk would end the process.
  return pino(stdout.on('error', () => undefined));
}

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const config = buildConfig(settings);
  const logger = createLogger();
  restrictNewFilesToOwner();
  mkdirSync(config.filesDirectory, { recursive: true });

  const server = createHttpServer(settings);
  // Listening comes first, so that a second start fails before it migrates a database in use.
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const app = createServerApp(config, {
    getNow: () => Date.now(),
    sendSms: createWebhookSender(settings.SMS_URL, settings.WEBHOOK_SECRET),
    sendPlatformEvent: createWebhookSender(settings.PLATFORM_WEBHOOK_URL, settings.WEBHOOK_SECRET),
    logger,
  });
  server.on('request', app.handleRequest).on('upgrade', app.handleUpgrade);
  logger.info({ address: server.address(), appUrl: `${config.publicUrl}/app` }, 'listening');

  await waitForStopSignal();
  logger.info('stopping');
  await Promise.race([once(server.close(), 'close'), sleep(SHUTDOWN_GRACE_MS)]);
  server.closeAllConnections();
  await app.close();
  logger.info('stopped');
}

runServer().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(`Loupe cannot run. ${describeError(error)}`);
    process.exit(1);
  },
);
