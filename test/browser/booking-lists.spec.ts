import { MINUTE_MS } from '@loupe/domain/time/durations';

import {
  createAcceptedBooking,
  createCompletedBooking,
  createRequestedBooking,
} from '../support/bookings';
import { createJoinableBooking, joinCallTogether } from '../support/calls';
import { openPreview } from './availability-steps';
import { getCard, ROHAN } from './booking-steps';
import { expect, getButton, openApp, openTab, test } from './fixtures';
import { expectOfflineTag } from './offline-steps';

test('acceptance 6: an accepted request moves to Upcoming and Chat is enabled', async ({
  page,
  practice,
}) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await expect(page.getByRole('tab', { name: 'Bookings, 1 to answer' })).toBeVisible();

  await getButton(page, /^Accept/).click();

  await expect(page.getByRole('heading', { name: /^No requests/ })).toBeVisible();
  await openTab(page, 'Upcoming');
  await getCard(page, 'Meera').click();
  await expect(getButton(page, 'Chat')).toBeEnabled();
});

test('acceptance 7: a declined request keeps its reason and its slot is open again', async ({
  page,
  practice,
}) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');

  await getButton(page, /^Decline/).click();
  await page.getByLabel('Reason', { exact: true }).fill('Please visit a clinic.');
  await page.getByRole('radio', { name: 'Outside my specialty' }).click();
  await getButton(page, 'Decline and refund').click();

  await openTab(page, 'Past');
  await expect(getCard(page, 'Meera')).toContainText(
    'Declined by you. Outside my specialty. Please visit a clinic.',
  );
  await openTab(page, 'Availability');
  await expect((await openPreview(page, 'Mon 11 Jan')).first()).toHaveText(/10:00–10:20 am.*Open/);
});

test('acceptance 12: offline, cached cards show the offline tag and Accept is disabled', async ({
  page,
  practice,
}) => {
  await createRequestedBooking(practice);
  await openApp(page, practice);
  await expect(getButton(page, /^Requests 1/)).toBeVisible();

  await page.context().setOffline(true);
  await openTab(page, 'Bookings');

  await expectOfflineTag(page);
  await expect(getCard(page, 'Meera')).toBeVisible();
  await expect(getButton(page, /^Accept/)).toBeDisabled();
  await expect(page.getByText('Reconnect to answer this request.')).toBeVisible();
});

test("a double tap on Accept does not accept the next patient's request", async ({
  page,
  practice,
}) => {
  await createRequestedBooking(practice);
  await createRequestedBooking(practice, ROHAN);
  await openApp(page, practice, '/bookings');

  const acceptButton = getButton(page, /^Accept Meera/);
  await acceptButton.hover();

  // The second tap lands on the same point as soon as the first card has left.
  await acceptButton.evaluate(async (button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    const tapPoint = () => document.elementFromPoint(x + width / 2, y + height / 2).click();
    tapPoint();
    await new Promise((resolve) => {
      const observer = new MutationObserver(() => button.isConnected || resolve());
      observer.observe(document.body, { childList: true, subtree: true });
    });
    tapPoint();
  });

  await openTab(page, 'Upcoming');
  await expect(getCard(page, 'Meera')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Requests · 1' })).toBeVisible();
});

test('a request counts down and then moves to Past by itself', async ({ page, practice }) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await expect(getCard(page, 'Meera')).toContainText('1 h left');

  practice.server.advanceTime(48 * MINUTE_MS);
  await expect(getCard(page, 'Meera')).toContainText('12 min left');
  await openTab(page, 'Past');
  practice.server.advanceTime(12 * MINUTE_MS);

  await expect(getCard(page, 'Meera')).toContainText(
    'Expired. The request was not answered in time.',
  );
});

test('past visits can be filtered and searched', async ({ page, practice }) => {
  await createCompletedBooking(practice);
  const { id } = await createRequestedBooking(practice, ROHAN);
  await practice.practitioner.post(`/bookings/${id}/decline`, { reason: 'Away' });
  await openApp(page, practice, '/bookings?segment=past');

  await page.getByRole('radio', { name: 'Prescription due · 1' }).click();
  await expect(getCard(page, '(Meera|Rohan)')).toHaveText([/Meera/]);

  await page.getByRole('radio', { name: 'All' }).click();
  await getButton(page, 'Search past visits').click();
  await page.getByLabel('Search by name').fill(' DÉSAI scalp');
  await expect(getCard(page, '(Meera|Rohan)')).toHaveText([/Rohan/]);
});

test('cancelling the rest of today lists who is affected first', async ({ page, practice }) => {
  await createAcceptedBooking(practice);
  await createRequestedBooking(practice, ROHAN);
  await openApp(page, practice, '/bookings?segment=upcoming');

  await getButton(page, 'Cancel the rest of today').click();
  await expect(page.getByRole('listitem')).toHaveText([/Meera.*10:00 am/, /Rohan.*10:20 am/]);
  await page.getByRole('radio', { name: 'I have an emergency' }).click();
  await getButton(page, 'Cancel 2 bookings').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'No upcoming visits' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Requests', exact: true })).toBeVisible();
});

test('answering a request from the list marks its notification read', async ({
  page,
  practice,
}) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');

  await getButton(page, /^Accept/).click();

  await expect
    .poll(() => practice.practitioner.get('/notifications?limit=1'))
    .toMatchObject({ items: [{ title: 'New booking request', read: true }] });
});

test('a visit in which the two have met is completed from Upcoming', async ({ page, practice }) => {
  const booking = await createJoinableBooking(practice);
  await joinCallTogether(practice, booking);
  await openApp(page, practice, '/bookings?segment=upcoming');

  await getButton(page, "Mark complete: Meera's visit").click();
  await getButton(page, 'Mark complete').click();

  await expect(page).toHaveURL(new RegExp(`/bookings/${booking.id}/prescription`));
});
