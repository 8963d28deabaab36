import { SECOND_MS } from '@loupe/domain/time/durations';
import type { Page } from '@playwright/test';

import { getLatestCode } from '../support/practitioners';
import type { TestServer } from '../support/test-server';
import { expect, getButton, openTab } from './fixtures';

export async function requestCode(page: Page, typedPhone: string) {
  await page.getByLabel('Mobile number').fill(typedPhone);
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
}

export async function signInOnScreen(page: Page, server: TestServer, phone: string) {
  // Creating the account over HTTP has already used this number's code for 30 seconds.
  server.advanceTime(30 * SECOND_MS);
  await requestCode(page, phone);
  await page.getByLabel('Six-digit code').fill(getLatestCode(server, phone));
}

export async function signOutOnScreen(page: Page) {
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
}
