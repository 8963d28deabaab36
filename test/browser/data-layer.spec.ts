import { MINUTE_MS } from '@loupe/domain/time/durations';

import { createRequestedBooking } from '../support/bookings';
import { expect, getButton, openApp, test } from './fixtures';
import { blockApi, expectOfflineTag, waitForOfflineCache } from './offline-steps';
import { waitForSocket } from './socket-steps';

test.use({ serverOptions: { isPersistent: true } });

function getPatientCard(page) {
  return getButton(page, /Meera, 34, female/);
}

test('a new request appears without a refresh', async ({ page, practice }) => {
  await openApp(page, practice, '/bookings');
  await expect(page.getByRole('heading', { name: /^No requests/ })).toBeVisible();

  await createRequestedBooking(practice);

  await expect(getPatientCard(page)).toBeVisible();
});

test("a new notification's banner opens its target", async ({ page, practice }) => {
  await openApp(page, practice);
  await waitForSocket(practice);

  await createRequestedBooking(practice);
  await getButton(page, /^New booking request/).click();

  await expect(page.getByRole('heading', { name: 'Meera, 34, female' })).toBeVisible();
});

test('a change that was missed while the socket was down shows on reconnecting', async ({
  page,
  practice,
}) => {
  let isSocketBlocked = true;
  await page.routeWebSocket('**/ws', (socket) =>
    isSocketBlocked ? socket.close() : socket.connectToServer(),
  );
  const booking = await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await expect(getPatientCard(page)).toBeVisible();

  await practice.server.platform.post(`/platform/bookings/${booking.id}/cancel`, { reason: 'Ill' });
  isSocketBlocked = false;

  await expect(page.getByRole('heading', { name: /^No requests/ })).toBeVisible();
});

test('an expired access token is refreshed once for all requests and the socket', async ({
  page,
  practice,
}) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await page.goto(`${practice.server.url}/health`);
  practice.server.advanceTime(16 * MINUTE_MS);
  const refreshRequests = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/auth/refresh') && refreshRequests.push(request),
  );

  await page.goto(`${practice.server.url}/app/bookings`, { waitUntil: 'networkidle' });

  await expect(getPatientCard(page)).toBeVisible();
  expect(refreshRequests).toHaveLength(1);
});

test('an access token of known age is refreshed before any request is refused', async ({
  page,
  practice,
}) => {
  await openApp(page, practice, '/bookings');
  await page.goto(`${practice.server.url}/health`);
  practice.server.advanceTime(16 * MINUTE_MS);
  await page.clock.setSystemTime(Date.now() + 16 * MINUTE_MS);
  await createRequestedBooking(practice);
  const statuses = new Set();
  page.on('response', (response) => statuses.add(response.status()));

  await page.goto(`${practice.server.url}/app/bookings`);

  await expect(getPatientCard(page)).toBeVisible();
  expect(statuses).not.toContain(401);
});

test('a 5xx on refresh does not sign out', async ({ page, practice }) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await page.route('**/auth/refresh', (route) =>
    route.fulfill({ status: 502, body: 'Bad gateway' }),
  );
  await expect(getPatientCard(page)).toBeVisible();
  practice.server.advanceTime(16 * MINUTE_MS);

  await getButton(page, /^Accept/).click();

  await expect(page.getByRole('alert')).toContainText("We can't reach Loupe");
  await expect(getPatientCard(page)).toBeVisible();
});

test('the app goes offline when the server stops, and recovers when it returns', async ({
  page,
  practice,
}) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await expect(getButton(page, /^Accept/)).toBeEnabled();

  await practice.server.stop();
  await expect(getButton(page, /^Accept/)).toBeDisabled();
  await practice.server.restart();

  await expect(getButton(page, /^Accept/)).toBeEnabled();
});

test('cached lists show after a reload with the API unreachable', async ({ page, practice }) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await waitForOfflineCache(page, practice, 'Cracked, itchy palms');

  await blockApi(page);
  await page.reload();

  await expectOfflineTag(page);
  await expect(getPatientCard(page)).toBeVisible();
});

test('the offline cache holds no readable patient data', async ({ page, practice }) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await waitForOfflineCache(page, practice, 'Cracked, itchy palms');

  const storedText = await page.evaluate(
    (id) => localStorage.getItem(`account.${id}.queries`),
    practice.practitioner.id,
  );

  expect(storedText + atob(storedText)).not.toContain('itchy palms');
});

test('the app is online when its server answers, though the device reports no network', async ({
  page,
  practice,
}) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await createRequestedBooking(practice);

  await openApp(page, practice, '/bookings');

  await expect(getButton(page, /^Accept/)).toBeEnabled();
});
