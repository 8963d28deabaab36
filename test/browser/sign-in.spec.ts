import { DAY_MS, SECOND_MS } from '@loupe/domain/time/durations';

import { createRequestedBooking } from '../support/bookings';
import { createApprovedPractitioner, getLatestCode } from '../support/practitioners';
import { expect, getButton, openApp, openTab, test } from './fixtures';
import { requestCode, signInOnScreen, signOutOnScreen } from './sign-in-steps';

const PHONE = '+919876543210';

test('acceptance 1: a new number signs in, accepts the terms and reaches profile setup', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await signInOnScreen(page, server, PHONE);

  await expect(getButton(page, 'Continue')).toBeDisabled();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
});

test('acceptance 2: each wrong code shows an error, and resend waits 30 seconds', async ({
  page,
  server,
}) => {
  const requestedAt = Date.now();
  await page.clock.setFixedTime(requestedAt);
  await page.goto(server.url);
  await requestCode(page, '098765 43210');
  const wrongCode = getLatestCode(server, PHONE) === '000000' ? '111111' : '000000';

  for (const remainingCount of [4, 3, 2]) {
    await page.getByLabel('Six-digit code').fill(wrongCode);
    await expect(page.getByRole('alert')).toContainText(`wrong. You have ${remainingCount} tries`);
    await expect(getButton(page, /^Resend code/)).toBeDisabled();
  }

  await page.clock.setFixedTime(requestedAt + 29 * SECOND_MS);
  await expect(getButton(page, 'Resend code in 1 s')).toBeDisabled();
  await page.clock.setFixedTime(requestedAt + 30 * SECOND_MS);
  await expect(getButton(page, 'Resend code')).toBeEnabled();
});

test('pasting the whole text message signs in', async ({ page, server }) => {
  await page.goto(server.url);
  await requestCode(page, PHONE);

  await page.getByLabel('Six-digit code').fill(server.smsGateway.messages[0].text);

  await expect(page.getByRole('heading', { name: 'Terms and privacy' })).toBeVisible();
});

test('an invalid number is explained under its field', async ({ page, server }) => {
  await page.goto(server.url);

  await page.getByLabel('Mobile number').fill('98765');
  await getButton(page, 'Send code').click();

  await expect(page.getByRole('alert')).toContainText('Check the country code');
});

test('an unreachable server gives a retry message, and the retry works', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await page.route('**/auth/**', (route) => route.abort(), { times: 1 });

  await page.getByLabel('Mobile number').fill(PHONE);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText("We can't reach Loupe");
  await getButton(page, 'Try again').click();

  await expect(page.getByLabel('Six-digit code')).toBeVisible();
});

test('30 idle days return the app to sign-in', async ({ page, practice }) => {
  await openApp(page, practice);
  await expect(page.getByRole('tab', { name: 'Wallet' })).toBeVisible();

  practice.server.advanceTime(30 * DAY_MS);

  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
});

test('a link that is opened while signed out leads to its screen after sign-in', async ({
  page,
  practice,
}) => {
  const booking = await createRequestedBooking(practice);
  await page.goto(`${practice.server.url}/app/bookings/${booking.id}`);

  await signInOnScreen(page, practice.server, practice.practitioner.phone);

  await expect(page.getByRole('heading', { name: 'Meera, 34, female' })).toBeVisible();
});

test('sign-out deletes everything that was stored for the account', async ({ page, practice }) => {
  const listStoredKeys = () =>
    page.evaluate(() => [...Object.keys(localStorage), ...Object.keys(sessionStorage)]);
  await openApp(page, practice);
  await expect.poll(listStoredKeys).toContain(`account.${practice.practitioner.id}.queries`);

  await signOutOnScreen(page);

  await expect.poll(listStoredKeys).toEqual(['installed']);
});

test('a reply that arrives after sign-out never reaches the next account', async ({
  page,
  context,
  practice,
}) => {
  const { server } = practice;
  await createRequestedBooking(practice);
  const nextPractitioner = await createApprovedPractitioner(server);
  const firstToken = await practice.practitioner.getToken();
  const delayedReplies = [];
  await page.route('**/bookings?*', async (route) => {
    if (!route.request().headers().authorization.includes(firstToken)) return route.continue();
    const response = await route.fetch();
    delayedReplies.push(() => route.fulfill({ response }));
  });
  await openApp(page, practice, '/bookings');
  await expect.poll(() => delayedReplies.length).toBeGreaterThan(0);

  await signOutOnScreen(page);
  await signInOnScreen(page, server, nextPractitioner.phone);
  await openTab(page, 'Bookings');
  await expect(page.getByRole('heading', { name: /^No requests/ })).toBeVisible();
  await Promise.all(delayedReplies.map((sendReply) => sendReply()));
  await context.setOffline(true);

  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(page.getByText('Meera')).toHaveCount(0);
});
