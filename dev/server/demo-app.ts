import { createServerApp } from '@loupe/server/app';
import type { ServerConfig } from '@loupe/server/context';
import type { Sms } from '@loupe/server/outbox/messages';
import { rmSync } from 'node:fs';
import { pino } from 'pino';

import { seedDemoData } from './demo/seed';
import { createReceivers, createTemporaryConfig } from './stand-ins';

export type DemoAppOptions = Pick<ServerConfig, 'webDirectory' | 'turn'> & {
  onSms?: (sms: Sms) => void;
  seedData?: typeof seedDemoData;
};
export type DemoApp = Awaited<ReturnType<typeof createDemoApp>>;

/** The real server app with stand-in services, an adjustable clock and fresh demo data. */
export async function createDemoApp(publicUrl: string, options: DemoAppOptions) {
  const { onSms, seedData = seedDemoData, ...overrides } = options;
  const config = { ...createTemporaryConfig(publicUrl), ...overrides };
  const { smsGateway, platformWebhook } = createReceivers();
  let clockOffsetMs = 0;
  let isSeeded = false;

  const app = createServerApp(config, {
    getNow: () => Date.now() + clockOffsetMs,
    sendSms(sms, id) {
      if (isSeeded) onSms?.(sms);
      return smsGateway.receiveMessage(sms, id);
    },
    sendPlatformEvent: platformWebhook.receiveMessage,
    logger: pino({ level: 'warn' }),
  });

  function setTime(time: number): void {
    clockOffsetMs = time - Date.now();
  }

  await seedData(app.context, setTime);
  // The messages of six months ago count as delivered.
  app.context.db.runStatement('DELETE FROM outbox');
  isSeeded = true;

  async function close(): Promise<void> {
    await app.close();
    rmSync(config.filesDirectory, { recursive: true });
  }

  return { ...app, smsGateway, platformWebhook, setTime, close };
}
