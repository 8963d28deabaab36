import type { Page } from '@playwright/test';
import { createDecipheriv } from 'node:crypto';

import type { Practice } from '../support/bookings';
import { expect } from './fixtures';

/** Makes the API unreachable for the next page load, while the app's own files still load. */
export async function blockApi(page: Page) {
  await page.route(
    ({ protocol, pathname }) => protocol === 'http:' && !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.routeWebSocket('**/ws', (socket) => socket.close());
}

export function expectOfflineTag(page: Page) {
  return expect(page.getByRole('status').getByText('Offline', { exact: true })).toBeVisible();
}

async function readEncryptedItem(page: Page, prefix: string, name: string) {
  const [key, value] = await page.evaluate(
    ([keyName, itemName]) => [sessionStorage.getItem(keyName), localStorage.getItem(itemName)],
    [`${prefix}encryption-key`, prefix + name],
  );
  if (!key || !value) return '';
  const bytes = Buffer.from(value, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'hex'), bytes.subarray(0, 12));
  return decipher.update(bytes.subarray(12, -16)).toString();
}

/** Writes are throttled, so a test waits for `text` to be stored before it reloads. */
export function waitForOfflineCache(
  page: Page,
  practice: Practice,
  text: string,
  name = 'queries',
) {
  const prefix = `account.${practice.practitioner.id}.`;
  return expect.poll(() => readEncryptedItem(page, prefix, name)).toContain(text);
}
