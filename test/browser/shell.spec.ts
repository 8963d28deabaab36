import { createRequestedBooking } from '../support/bookings';
import { sendNotification } from '../support/notifications';
import { MAX_ENTRY_SCRIPT_KB, measureEntryScriptKb } from '../support/web-bundle';
import { expect, getButton, openApp, test, WEB_DIRECTORY } from './fixtures';
import { expectOfflineTag } from './offline-steps';
import { waitForSocket } from './socket-steps';

const GESTURE_CHUNK = '**/chunk-*.js';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a sheet hides behind the screen that a banner opens, and keeps its text', async ({
  page,
  practice,
}) => {
  await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings');
  await waitForSocket(practice);
  await getButton(page, /^Decline/).click();
  const reasonField = page.getByRole('textbox', { name: 'Reason' });
  await reasonField.fill('I am away');

  sendNotification(practice, { targetRoute: '/help' });
  await getButton(page, /^Withdrawal paid/).click();
  await expect(page.locator('[role=dialog]')).toBeHidden();
  await getButton(page, 'Back').click();

  await expect(reasonField).toBeInViewport();
  await expect(reasonField).toHaveValue('I am away');
});

test("a banner's tab opens without a second copy of the tabs", async ({ page, practice }) => {
  await openApp(page, practice, '/settings');
  await waitForSocket(practice);

  sendNotification(practice, { targetRoute: '/wallet' });
  await getButton(page, /^Withdrawal paid/).click();

  await expect(page.getByRole('tab', { name: 'Wallet', selected: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Wallet', includeHidden: true })).toHaveCount(1);
});

test('the JavaScript of the first screen is within its size limit', () => {
  expect(measureEntryScriptKb(WEB_DIRECTORY)).toBeLessThanOrEqual(MAX_ENTRY_SCRIPT_KB);
});

test('the first sheet opens after the connection has dropped', async ({ page, practice }) => {
  const chunkResponse = page.waitForResponse(GESTURE_CHUNK);
  await openApp(page, practice, '/availability');
  await getButton(page, 'Add hours on Monday').waitFor();
  await (await chunkResponse).finished();
  await page.context().setOffline(true);
  await expectOfflineTag(page);

  await getButton(page, 'Add hours on Monday').click();

  await expect(page.getByRole('dialog', { name: 'Add hours' })).toBeInViewport();
});

test('a failed download of the gesture chunk is repeated', async ({ page, practice }) => {
  await page.route(GESTURE_CHUNK, (route) => route.abort(), { times: 1 });
  await openApp(page, practice, '/availability');

  await getButton(page, 'Add hours on Monday').click();

  await expect(page.getByRole('dialog', { name: 'Add hours' })).toBeInViewport();
});
