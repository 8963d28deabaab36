import type { Page } from '@playwright/test';

import { getButton, openTab } from './fixtures';

/** `from` and `until` are written like "18:30". */
export async function fillRange(page: Page, from: string, until: string) {
  await page.getByLabel('From', { exact: true }).fill(from);
  await page.getByLabel('Until', { exact: true }).fill(until);
}

export async function addWeeklyHours(page: Page, dayName: string, from: string, until: string) {
  await getButton(page, `Add hours on ${dayName}`).click();
  await fillRange(page, from, until);
  await getButton(page, 'Save hours').click();
}

/** `dayLabel` is written like "Mon 11 Jan". Returns the locator of that day's slots. */
export async function openPreview(page: Page, dayLabel: string) {
  await openTab(page, 'Preview');
  await page.getByRole('radio', { name: dayLabel }).click();
  return page.getByRole('list', { name: 'Slots' }).getByRole('listitem');
}
