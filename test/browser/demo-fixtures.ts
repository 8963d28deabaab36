import type { Page } from '@playwright/test';

import { startDevServer } from '../../dev/server/dev-server';
import { test as base, WEB_DIRECTORY } from './fixtures';
import { requestCode } from './sign-in-steps';

/** `counterpart` is the patient and reviewer page of a development server with fresh demo data. */
export const test = base.extend<{ counterpart: Page }>({
  counterpart: async ({ browser }, provide) => {
    const server = await startDevServer({
      port: 0,
      host: '127.0.0.1',
      webDirectory: WEB_DIRECTORY,
    });
    const counterpart = await browser.newPage();
    await counterpart.goto(`${server.url}/counterpart/`);
    await provide(counterpart);
    await counterpart.close();
    await server.close();
  },
});

export async function signInToDemo(page: Page, counterpart: Page, phone: string) {
  await page.goto(new URL(counterpart.url()).origin);
  await requestCode(page, phone);
  const sms = await counterpart
    .getByRole('listitem')
    .filter({ hasText: 'sign-in code' })
    .innerText();
  await page.getByLabel('Six-digit code').fill(/\b\d{6}\b/.exec(sms)[0]);
}
