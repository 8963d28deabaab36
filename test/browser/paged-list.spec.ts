import type { Page } from '@playwright/test';

import { createAcceptedBooking } from '../support/bookings';
import { expect, getButton, openApp, openTab, test } from './fixtures';

const VISIT_COUNT = 20;

test.beforeEach(async ({ page, practice }) => {
  for (let index = 1; index <= VISIT_COUNT; index += 1) {
    await createAcceptedBooking(practice, { concern: `Rash ${index}.` });
  }
  await openApp(page, practice, '/bookings?segment=upcoming');
  await expect(page.getByText('Rash 1.')).toBeVisible();
});

function scrollAndLeaveInOneFrame(page: Page) {
  return page.getByText('Rash 1.').evaluate(async (element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    element.scrollTop = element.scrollHeight / 2;
    await new Promise(requestAnimationFrame);
    document.querySelector<HTMLElement>('[role=tab][aria-label=Account]').click();
  });
}

test('a hidden list does not mount all of its rows', async ({ page }) => {
  await openTab(page, 'Account');
  await getButton(page, /^Settings/).click();

  expect(await page.getByText(`Rash ${VISIT_COUNT}.`, { exact: true }).count()).toBe(0);
});

test('a list that is left while it scrolls shows the same rows on return', async ({ page }) => {
  await scrollAndLeaveInOneFrame(page);
  await getButton(page, /^Settings/).click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Bookings');

  await expect(page.getByText('Rash 12.')).toBeInViewport();
});
