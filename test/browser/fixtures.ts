import { test as base, expect, type Page } from '@playwright/test';
import path from 'node:path';

import type { Practice } from '../support/bookings';
import { createApprovedPractitioner, type TestPractitioner } from '../support/practitioners';
import { startTestServer, type TestServer, type TestServerOptions } from '../support/test-server';

export { expect };

export const WEB_DIRECTORY = path.join(__dirname, '../../dist/web');

type Fixtures = {
  serverOptions: TestServerOptions;
  server: TestServer;
  practitioner: TestPractitioner;
  practice: Practice;
};

/** Each test has its own server, which serves the production web build. */
export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ webDirectory: WEB_DIRECTORY, ...serverOptions });
    await provide(server);
    await server.close();
  },
  practitioner: async ({ server }, provide) => provide(await createApprovedPractitioner(server)),
  practice: ({ server, practitioner }, provide) => provide({ server, practitioner }),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Opens `screenPath` with the practitioner's tokens already stored, as after a restart. */
export async function openApp(page: Page, { server, practitioner }: Practice, screenPath = '/') {
  const credentials = {
    practitionerId: practitioner.id,
    accessToken: await practitioner.getToken(),
    refreshToken: practitioner.refreshToken,
    receivedAt: Date.now(),
  };
  await page.goto(`${server.url}/health`);
  await page.evaluate((json) => {
    localStorage.setItem('installed', 'true');
    sessionStorage.setItem('credentials', json);
  }, JSON.stringify(credentials));
  await page.goto(`${server.url}/app${screenPath}`);
}

export function getButton(scope: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
