// `npm run dev`: the development server and the app's bundler, started and stopped together.
import { formatPhone } from '@loupe/domain/auth/phone';
import getPort from 'get-port';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { spawnExpo } from '../../scripts/expo';
import { TEST_LOGINS } from '../credentials';
import { startDevServer } from './dev-server';

const POLL_INTERVAL_MS = 300;

/** Resolves once the bundler has compiled the app, so that the first page load is quick. */
async function waitForBundle(appUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!page?.ok) {
    await sleep(POLL_INTERVAL_MS);
    page = await fetch(`${appUrl}/?platform=web`).catch(() => undefined);
  }
  const scriptPath = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
  await (await fetch(new URL(scriptPath, appUrl))).arrayBuffer();
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((item) => item?.family === 'IPv4' && !item.internal)?.address ?? 'localhost'
  );
}

function printInstructions(appPort: number, serverUrl: string): void {
  const logins = TEST_LOGINS.map(
    ({ label, name, phone }) => `  ${formatPhone(phone)}  ${label.padEnd(9)}  ${name}`,
  );
  console.log(`
Loupe is ready.

  App                    http://localhost:${appPort}
  Patient and reviewer   ${serverUrl}/counterpart/
  API                    ${serverUrl}
  Development build      http://${getLanAddress()}:${appPort}

Test logins. The code appears over the app, and here.

${logins.join('\n')}

Press Ctrl-C to stop.
`);
}

async function runDevelopment(): Promise<void> {
  const serverPort = await getPort({ port: Number(process.env.PORT ?? 4000) });
  const appPort = await getPort({ port: Number(process.env.APP_PORT ?? 8081) });
  const server = await startDevServer({
    port: serverPort,
    // Every interface, so that a phone on the same network can connect.
    host: process.env.HOST ?? '0.0.0.0',
    onSms: ({ to, text }) => console.log(`SMS to ${formatPhone(to)}: ${text}`),
  });

  console.log('Compiling the app. The first start takes a minute or two.');
  const bundler = spawnExpo(['start', 'dev', '--dev-client', '--port', String(appPort)], {
    EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort),
    // Otherwise a chunk is compiled only when the page asks for it, and the first sheet waits.
    EXPO_NO_METRO_LAZY: '1',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => bundler.kill());
  waitForBundle(`http://localhost:${appPort}`).then(
    () => printInstructions(appPort, server.url),
    (error) => bundler.killed || console.error(error),
  );

  await once(bundler, 'exit');
  await server.close();
  process.exit(bundler.killed ? 0 : bundler.exitCode);
}

void runDevelopment();
