import type { Page } from '@playwright/test';

import { createVisit, saveDraft, type Visit } from '../support/prescriptions';
import { expect, getButton, openApp, test as base } from './fixtures';

export const test = base.extend<{ visit: Visit }>({
  visit: async ({ practice }, provide) => provide(await createVisit(practice)),
});

export function openEditor(page: Page, visit: Visit) {
  return openApp(page, visit, `/bookings/${visit.booking.id}/prescription`);
}

export const SAVE_URL_GLOB = 'http://*/bookings/*/prescription';

/** Saves `fields` as another device would, just before the page's next save reaches the server. */
export function saveBeforeNextSave(page: Page, visit: Visit, fields: object) {
  return page.route(
    SAVE_URL_GLOB,
    async (route) => {
      await saveDraft(visit, fields);
      await route.continue();
    },
    { times: 1 },
  );
}

export function getField(scope: Pick<Page, 'getByRole'>, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getDocument(page: Page) {
  return page.getByRole('article', { name: 'Prescription document' });
}

export async function selectChips(scope: Pick<Page, 'getByRole'>, ...names: string[]) {
  for (const name of names) await scope.getByRole('radio', { name, exact: true }).click();
}

/** Types with the keyboard alone, which proves that the search field needs no tap. */
export async function addMedicine(page: Page, query: string, resultName: string | RegExp) {
  await getButton(page, 'Add medicine').click();
  await expect(getField(page, 'Search medicines')).toBeFocused();
  await page.keyboard.type(query);
  await getButton(page.getByRole('dialog'), resultName).click();
}

export function expectStatus(page: Page, label: string) {
  return expect(page.getByRole('status').getByText(label, { exact: true })).toBeVisible();
}

export async function previewAndShare(page: Page) {
  await getButton(page, 'Preview').click();
  await getButton(page, 'Share with Meera').click();
  await expect(page.getByRole('status').getByText(/^Shared with Meera/)).toBeVisible();
}
