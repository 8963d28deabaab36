import { readFile } from 'node:fs/promises';

import { createCompletedBooking } from '../support/bookings';
import { fundWallet, HOLD_MS, refundBooking } from '../support/wallet';
import { expect, getButton, openApp, test } from './fixtures';
import { capturePrinting } from './print-steps';
import { waitForSocket } from './socket-steps';
import { expectAvailableBalance, failReads } from './wallet-steps';

test('pending money becomes available by itself at its release time', async ({
  page,
  practice,
}) => {
  await createCompletedBooking(practice);
  await openApp(page, practice, '/wallet');
  await expect(getButton(page, 'Pending ₹680')).toBeVisible();
  await waitForSocket(practice);

  practice.server.advanceTime(HOLD_MS);

  await expectAvailableBalance(page, '₹680');
  await expect(getButton(page, 'Pending ₹0')).toBeVisible();
});

test("a visit's one row opens to its arithmetic and its booking", async ({ page, practice }) => {
  const { id } = await createCompletedBooking(practice);
  await openApp(page, practice, '/wallet');

  await getButton(page, /^Visit with Meera/).click();

  await expect(page.getByRole('dialog')).toContainText(
    /Fee₹800.*Commission at 15%−₹120.*Your earning₹680.*Available fromWed 13 Jan, 10:00 am/,
  );
  await getButton(page, 'Open booking').click();
  await expect(page).toHaveURL(new RegExp(`/bookings/${id}$`));
});

test('a balance that fails to reload is marked as out of date until it loads', async ({
  page,
  practice,
}) => {
  const { booking } = await fundWallet(practice);
  await openApp(page, practice, '/wallet');
  await expectAvailableBalance(page, '₹680');
  await waitForSocket(practice);
  await failReads(page, '/wallet');
  const notice = page.getByText('These amounts may be out of date');

  await refundBooking(practice, booking.id);
  await expect(getButton(page, /^Refund/)).toContainText('−₹680');
  await expect(notice).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expectAvailableBalance(page, '₹0');
  await expect(notice).toBeHidden();
});

test('a chart bar picks the month of the totals, the history and the statement', async ({
  page,
  practice,
}) => {
  await createCompletedBooking(practice);
  practice.server.setTime('2027-02-02T09:00:00+05:30');
  await openApp(page, practice, '/wallet');
  await expect(page.getByRole('heading', { name: 'Nothing in February 2027' })).toBeVisible();

  await page.getByRole('radio', { name: 'January 2027, ₹680' }).click();

  await expect(page.getByText('1 visit · ₹680 after commission')).toBeVisible();
  await expect(getButton(page, /^Visit with Meera/)).toBeVisible();
  await getButton(page, 'Statement').click();
  await expect(page.getByRole('heading', { name: '1 Jan 2027 to 31 Jan 2027' })).toBeVisible();
});

test("a financial year's CSV is saved as the server wrote it", async ({ page, practice }) => {
  await openApp(page, await fundWallet(practice), '/wallet/statement');
  await page.getByRole('tab', { name: 'Financial year' }).click();
  await expect(page.getByRole('heading', { name: '1 Apr 2026 to 13 Jan 2027' })).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Get CSV').click(),
  ]);

  expect(download.suggestedFilename()).toBe('loupe-statement-2026-04-01-to-2027-01-13.csv');
  expect(await readFile(await download.path(), 'utf8')).toBe(
    await practice.practitioner.get('/wallet/statement.csv?from=2026-04-01&to=2027-01-13'),
  );
});

test('the PDF of picked dates is laid out for printing', async ({ page, practice }) => {
  const { booking } = await fundWallet(practice);
  await openApp(page, practice, '/wallet/statement');
  await expect(page.getByRole('heading', { name: '1 Jan 2027 to 13 Jan 2027' })).toBeVisible();

  await page.getByRole('tab', { name: 'Dates' }).click();
  await page.getByText('10', { exact: true }).click();
  await page.getByText('12', { exact: true }).click();
  const printed = await capturePrinting(page, () => getButton(page, 'Get PDF').click());

  expect(printed.title).toBe('Loupe statement, 10 Jan 2027 to 12 Jan 2027');
  expect(printed.text).toContain(booking.reference);
});
