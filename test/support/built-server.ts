import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { TestContext } from 'node:test';

import { createApiClient } from './api-client';
import { createEnvironment } from './environment';
import { createTemporaryDirectory, getReleaseDirectory } from './release';
import { waitUntil } from './wait';
import { setUpWebhookReceiver } from './webhook-receiver';

const NODE_ARGS = ['--max-old-space-size=256', '--require', path.join(__dirname, 'shift-clock.js')];
const START_TIMEOUT_MS = 60_000;

function createShiftedClock() {
  const filePath = path.join(createTemporaryDirectory(), 'offset');
  let offsetMs = 0;

  function advanceTime(durationMs: number) {
    offsetMs += durationMs;
    // The rename keeps the server from reading a half-written file.
    writeFileSync(`${filePath}.next`, String(offsetMs));
    renameSync(`${filePath}.next`, filePath);
  }

  advanceTime(0);
  return { filePath, advanceTime, getNow: () => Date.now() + offsetMs };
}

async function spawnServer(environment: object, logEntries: any[]) {
  const child = spawn(process.execPath, [...NODE_ARGS, 'server.js'], {
    cwd: await getReleaseDirectory(),
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
  return child;
}

/** The production build as a child process. The helpers that take a `TestServer` accept it too. */
export async function setUpBuiltServer(testContext: TestContext, settings = {}) {
  const { filePath, advanceTime, getNow } = createShiftedClock();
  const environment = createEnvironment({
    PORT: '0',
    DATA_DIR: createTemporaryDirectory(),
    CLOCK_OFFSET_FILE: filePath,
    ...settings,
  });
  const smsGateway = await setUpWebhookReceiver(testContext, environment.WEBHOOK_SECRET);
  const platformWebhook = await setUpWebhookReceiver(testContext, environment.WEBHOOK_SECRET);
  environment.SMS_URL = smsGateway.url;
  environment.PLATFORM_WEBHOOK_URL = platformWebhook.url;
  const logEntries = [];
  let child;

  /** A restart keeps the port. */
  async function start() {
    const firstIndex = logEntries.length;
    child = await spawnServer(environment, logEntries);
    const { address } = await waitUntil(() => {
      assert.equal(child.exitCode, null, 'The server exited during start-up');
      return logEntries.slice(firstIndex).find(({ msg }) => msg === 'listening');
    }, START_TIMEOUT_MS);
    environment.PORT = String(address.port);
  }

  /** Returns the exit code. */
  async function stop(signal = 'SIGTERM') {
    if (child.kill(signal)) await once(child, 'close');
    return child.exitCode;
  }

  testContext.after(() => stop('SIGKILL'));
  await start();
  const url = `${environment.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${environment.PORT}`;

  return {
    url,
    environment,
    smsGateway,
    platformWebhook,
    logEntries,
    anonymous: createApiClient(url),
    platform: createApiClient(url, () => environment.PLATFORM_API_KEY),
    office: createApiClient(url, () => environment.OFFICE_API_KEY),
    getNow,
    advanceTime,
    setTime: (time: number | string) => advanceTime(new Date(time).getTime() - getNow()),
    getProcessId: () => child.pid,
    listLoggedErrors: () => logEntries.filter(({ level }) => level >= 50),
    start,
    stop,
  };
}
