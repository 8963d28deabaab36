import { DAY_MS } from '@loupe/domain/time/durations';

import {
  createAcceptedBooking,
  createCompletedBooking,
  createPatientClient,
  createRequestedBooking,
} from '../support/bookings';
import { createJoinableBooking, joinCall } from '../support/calls';
import { PROFILE } from '../support/practitioners';
import { getCard, ROHAN } from './booking-steps';
import { expect, getButton, openApp, test } from './fixtures';
import { blockApi, waitForOfflineCache } from './offline-steps';

test("Home shows the waiting patient, today's visits and the balance", async ({
  page,
  practice,
}) => {
  await createCompletedBooking(practice, ROHAN);
  const { id } = await createJoinableBooking(practice);
  await openApp(page, practice);
  await expect(page.getByRole('heading', { name: 'Good morning, Dr Rao' })).toBeVisible();

  await joinCall(practice.server, createPatientClient(practice.server), id);

  await expect(getCard(page, '(Meera|Rohan)')).toHaveText([
    /Rohan.*Prescription due/,
    /Meera.*Patient is waiting/,
  ]);
  await expect(getButton(page, 'Join call')).toBeEnabled();
  await expect(getButton(page, /^Available/)).toContainText('₹680 pending');
});

test('Home shows a practitioner under review the checklist and accepted visits', async ({
  page,
  practice,
}) => {
  await createAcceptedBooking(practice);
  await practice.practitioner.put('/me/profile', { ...PROFILE, registrationNo: 'KMC-99999' });

  await openApp(page, practice);

  await expect(page.getByRole('heading', { name: 'Steps to go live' })).toBeVisible();
  await expect(getCard(page, 'Meera')).toBeVisible();
});

test('Home does not show the finished visits alone when the rest failed to load', async ({
  page,
  practice,
}) => {
  await createCompletedBooking(practice, ROHAN);
  await createAcceptedBooking(practice);
  const json = { code: 'rate_limited', message: 'Try again in a moment.' };
  await page.route(/status=accepted/, (route) => route.fulfill({ status: 429, json }));

  await openApp(page, practice);

  await expect(getCard(page, 'Rohan')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('a request that expires while offline is no longer counted', async ({ page, practice }) => {
  await createRequestedBooking(practice);
  await openApp(page, practice);
  await waitForOfflineCache(page, practice, 'Cracked, itchy palms');
  await blockApi(page);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Bookings, 1 to answer' })).toBeVisible();

  await page.clock.setFixedTime(Date.now() + DAY_MS);

  await expect(getButton(page, /^Requests/)).toHaveText('Requests0None to answer');
  await expect(page.getByRole('tab', { name: 'Bookings', exact: true })).toBeVisible();
});
