import { createRequestedBooking } from '../support/bookings';
import { listUnreadTitles, sendNotification } from '../support/notifications';
import { answerTicket, createTicket } from '../support/tickets';
import { expect, getButton, openApp, test } from './fixtures';
import { waitForSocket } from './socket-steps';

// The practitioner's approval has left one notification.
test.beforeEach(({ practitioner }) => practitioner.post('/notifications/read'));

test('the bell counts new notifications until all are marked read', async ({ page, practice }) => {
  await openApp(page, practice);
  await expect(getButton(page, 'Notifications')).toBeVisible();
  sendNotification(practice, { targetRoute: '/' });
  sendNotification(practice, { targetRoute: '/' });
  await getButton(page, 'Notifications, 2 unread').click();
  await expect(getButton(page, /Unread$/)).toHaveCount(2);

  await getButton(page, 'Mark all read').click();

  await expect(getButton(page, /Unread$/)).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('tapping a notification opens its booking and marks it read', async ({ page, practice }) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/notifications');

  await getButton(page, /^New booking request.*Unread$/).click();

  await expect(page.getByRole('heading', { name: 'Meera, 34, female' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^New booking request.*Today, 9:00 am$/)).toBeVisible();
});

test('a notification that is opened offline is marked read on reconnecting', async ({
  page,
  practice,
}) => {
  sendNotification(practice);
  await openApp(page, practice, '/notifications');
  await expect(getButton(page, 'Mark all read')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Mark all read')).toBeDisabled();

  await getButton(page, /^Withdrawal paid/).click();
  await expect(page.getByRole('tab', { name: 'Wallet', selected: true })).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => listUnreadTitles(practice)).toEqual([]);
});

test('a notification for the open screen is read without a banner', async ({ page, practice }) => {
  const { id } = await createTicket(practice);
  await openApp(page, practice, `/help/tickets/${id}`);
  await waitForSocket(practice);
  await expect(page.getByText('Sent to support')).toBeVisible();

  await answerTicket(practice, id);

  await expect(page.getByText('We sent it today.')).toBeVisible();
  expect(await page.getByText('Support replied').count()).toBe(0);
  await expect.poll(() => listUnreadTitles(practice)).toEqual([]);
});

test('a type that is turned off is counted but raises no banner', async ({ page, practice }) => {
  await openApp(page, practice, '/settings');
  await waitForSocket(practice);
  const saveReply = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('switch', { name: 'Payouts' }).click();
  await saveReply;
  await getButton(page, 'Back').click();

  sendNotification(practice);

  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
  expect(await page.getByText('Withdrawal paid').count()).toBe(0);
});
