import { HOUR_MS, SECOND_MS } from '@loupe/domain/time/durations';
import type { Locator } from '@playwright/test';

import { createRequestedBooking } from '../support/bookings';
import { getLatestCode } from '../support/practitioners';
import { addBankAccount } from '../support/wallet';
import { expect, getButton, openApp, test } from './fixtures';
import { getField } from './prescription-steps';

const MAX_TAB_COUNT = 80;

/** Presses Tab until `control` has the focus. */
async function tabToControl(control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not reach ${control}`);
}

async function activateControl(control: Locator) {
  await tabToControl(control);
  await control.page().keyboard.press('Space');
}

async function typeText(field: Locator, text: string) {
  await tabToControl(field);
  await field.page().keyboard.type(text);
}

test('the main job can be done by keyboard alone', async ({ page, practice }) => {
  test.slow();
  const { server, practitioner } = practice;
  const booking = await createRequestedBooking(practice);
  await addBankAccount(practice);
  server.advanceTime(30 * SECOND_MS);
  const pressButton = (name: string | RegExp) => activateControl(getButton(page, name));
  const chooseOption = (role: 'tab' | 'radio', name: string | RegExp) =>
    activateControl(page.getByRole(role, { name, exact: true }));

  await test.step('sign in', async () => {
    await page.goto(server.url);
    await typeText(getField(page, 'Mobile number'), `${practitioner.phone}\n`);
    await expect(getField(page, 'Six-digit code')).toBeFocused();
    await page.keyboard.type(getLatestCode(server, practitioner.phone));
  });

  await test.step('accept and complete', async () => {
    await chooseOption('tab', /^Bookings/);
    await pressButton(/Meera, 34, female/);
    await pressButton(/^Accept/);
    await expect(getButton(page, 'Mark complete')).toBeVisible();
    server.setTime(booking.slot.start);
    await pressButton('Mark complete');
    await pressButton('Yes, mark complete');
  });

  await test.step('prescribe', async () => {
    await pressButton('Add medicine');
    await typeText(getField(page, 'Search medicines'), 'clob oint');
    await pressButton('Clobetasol 0.05% ointment');
    for (const name of ['Thin layer', 'Twice a day', '14']) await chooseOption('radio', name);
    await pressButton('Done');
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton('Preview');
    await pressButton('Share with Meera');
    await expect(page.getByText(/^Shared with Meera/)).toBeVisible();
  });

  await test.step('withdraw', async () => {
    server.advanceTime(48 * HOUR_MS);
    await pressButton('Back');
    await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
    await pressButton('Back');
    await chooseOption('tab', 'Wallet');
    await pressButton('Withdraw');
    await typeText(getField(page, 'Amount'), '680');
    await pressButton('Review withdrawal');
    await pressButton('Confirm withdrawal');
  });

  await expect
    .poll(() => practitioner.get('/withdrawals'))
    .toMatchObject({ items: [{ amountMinor: 68_000 }] });
});

test('Tab stays inside an open sheet', async ({ page, practice }) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await activateControl(getButton(page, /^Decline/));
  await expect(page.getByRole('dialog')).toBeFocused();

  for (let tabCount = 0; tabCount < 12; tabCount += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});

test('Escape closes a sheet and returns the focus to its button', async ({ page, practice }) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await activateControl(getButton(page, /^Decline/));
  await expect(page.getByRole('dialog')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, /^Decline/)).toBeFocused();
});
