import { readBooking } from '../server/booking-steps';
import {
  createAcceptedBooking,
  createCompletedBooking,
  createRequestedBooking,
} from '../support/bookings';
import { waitUntil } from '../support/wait';
import { acceptAndIntercept, getCard, ROHAN } from './booking-steps';
import { expect, getButton, openApp, openTab, test } from './fixtures';
import { blockApi, expectOfflineTag, waitForOfflineCache } from './offline-steps';
import { waitForSocket } from './socket-steps';

test('an accepted card leaves before the reply, and a refusal is explained', async ({
  page,
  practice,
}) => {
  const { id } = await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');

  const route = await acceptAndIntercept(page);
  await expect(getCard(page, 'Meera')).toBeHidden();
  await practice.server.platform.post(`/platform/bookings/${id}/cancel`, { reason: 'Better now' });
  await expect(page.getByText('A booking was cancelled')).toBeVisible();
  await route.continue();

  await expect(page.getByRole('alert')).toContainText('The patient cancelled this booking.');
});

test('a slow reply to Accept does not bring back a visit that was cancelled since', async ({
  page,
  practice,
}) => {
  const { id } = await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  const route = await acceptAndIntercept(page);
  const response = await route.fetch();
  await practice.server.platform.post(`/platform/bookings/${id}/cancel`, { reason: 'Better now' });
  await expect(page.getByText('A booking was cancelled')).toBeVisible();

  await Promise.all([page.waitForResponse('**/accept'), route.fulfill({ response })]);

  await openTab(page, 'Upcoming');
  await expect(page.getByRole('heading', { name: 'No upcoming visits' })).toBeVisible();
});

test('an Accept that is slow says that it is still being sent', async ({ page, practice }) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');

  await acceptAndIntercept(page);

  await expect(page.getByText('Still accepting 1 request')).toBeVisible();
});

test('an Accept that fails names the patient and brings the card back', async ({
  page,
  practice,
}) => {
  await createRequestedBooking(practice);
  await page.route('**/accept', (route) => route.abort());
  await openApp(page, practice, '/bookings');

  await getButton(page, /^Accept/).click();

  await expect(page.getByRole('alert')).toContainText("Meera's request is not confirmed");
  await expect(getCard(page, 'Meera')).toBeVisible();
});

test('a booking whose detail has not loaded still shows that it was accepted', async ({
  page,
  practice,
}) => {
  const { id } = await createRequestedBooking(practice);
  await page.route(`**/bookings/${id}`, () => undefined);
  await openApp(page, practice, '/bookings');
  await getCard(page, 'Meera').click();
  await expect(getButton(page, 'Chat')).toBeDisabled();

  await getButton(page, /^Accept/).click();

  await expect(getButton(page, 'Chat')).toBeEnabled();
});

test('a visit of today that was never opened opens after an offline restart', async ({
  page,
  practice,
}) => {
  const { id } = await createAcceptedBooking(practice, { patient: { allergies: 'Sulfa drugs' } });
  await practice.practitioner.put(`/bookings/${id}/notes`, { text: 'Ask about gloves' });
  await openApp(page, practice);
  await waitForOfflineCache(page, practice, 'Ask about gloves');

  await blockApi(page);
  await page.reload();
  await expectOfflineTag(page);
  await getCard(page, 'Meera').click();

  await expect(page.getByText('Allergy: Sulfa drugs')).toBeVisible();
  await expect(page.getByLabel('Private notes')).toHaveValue('Ask about gloves');
});

test('notes that could not be sent survive a restart and are saved later', async ({
  page,
  practice,
}) => {
  const { id } = await createAcceptedBooking(practice);
  await page.route('**/notes', () => undefined);
  await openApp(page, practice, `/bookings/${id}`);
  await page.getByLabel('Private notes').fill('Suspect nickel');
  await waitForOfflineCache(page, practice, 'Suspect nickel', 'private-notes');

  await page.goto(`${practice.server.url}/health`);
  await page.route('**/notes', (route) => route.continue());
  await openApp(page, practice, `/bookings/${id}`);

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect((await readBooking(practice, { id })).privateNotes).toBe('Suspect nickel');
});

test('notes that are corrected after a lost reply are saved once', async ({ page, practice }) => {
  const booking = await createAcceptedBooking(practice);
  const routes = [];
  await page.route('**/notes', (route) => void routes.push(route));
  await openApp(page, practice, `/bookings/${booking.id}`);
  await page.getByLabel('Private notes').fill('Left hand');
  const firstSave = await waitUntil(() => routes[0]);
  await firstSave.fetch();

  await page.route('**/notes', (route) => route.continue());
  await firstSave.abort();
  await page.getByLabel('Private notes').fill('Right hand');

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect((await readBooking(practice, booking)).privateNotes).toBe('Right hand');
});

test('Retry at the end of a list loads the page that failed', async ({ page, practice }) => {
  await createCompletedBooking(practice, ROHAN);
  await createCompletedBooking(practice);
  const json = { code: 'rate_limited', message: 'Try again in a moment.' };
  await page.route(/\/bookings\?.*declined/, (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/limit=\d+/, 'limit=1'),
    }),
  );
  await page.route(/cursor=/, (route) => route.fulfill({ status: 429, json }));
  await openApp(page, practice, '/bookings');
  await waitForSocket(practice);
  await openTab(page, 'Past');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.unroute(/cursor=/);

  await getButton(page, 'Retry').click();

  await expect(getCard(page, 'Rohan')).toBeVisible();
});
