import { sendPatientMessages } from '../support/chat';
import {
  getBubble,
  getBubbles,
  interceptNetwork,
  listStoredBlobs,
  listStoredMessages,
  openChat,
  sendPhoto,
  sendText,
} from './chat-steps';
import { expect, getButton, openTab, test } from './fixtures';
import { expectOfflineTag, waitForOfflineCache } from './offline-steps';

const CANCELLED_REASON = 'This chat closed when the booking was cancelled.';

test.use({ serverOptions: { isPersistent: true } });

async function openChatAndDisconnect(page, practice) {
  const network = await interceptNetwork(page);
  const booking = await openChat(page, practice);
  await network.disconnect();
  await expectOfflineTag(page);
  return { network, booking };
}

function cancelAsPatient({ server }, booking) {
  return server.platform.post(`/platform/bookings/${booking.id}/cancel`, { reason: 'Travelling' });
}

test('a chat carries on across a server restart', async ({ page, practice, server }) => {
  const booking = await openChat(page, practice);

  await server.stop();
  await sendText(page, 'During the restart');
  await server.restart();
  await expect(getBubble(page, 'During the restart')).toContainText('Sent 9:00 am');
  sendPatientMessages(server, booking, 'After the restart');

  await expect(getBubbles(page)).toHaveText([/^After/, /^During/, /^Hello doctor/]);
});

test('a cancellation and two messages that were missed show on reconnecting', async ({
  page,
  practice,
}) => {
  const { network, booking } = await openChatAndDisconnect(page, practice);
  sendPatientMessages(practice.server, booking, 'I have to travel', 'Sorry');
  await cancelAsPatient(practice, booking);

  network.reconnect();

  await expect(getBubbles(page)).toHaveText([/^Sorry/, /^I have to travel/, /^Hello doctor/]);
  await expect(page.getByText(CANCELLED_REASON)).toBeVisible();
});

test('text, image and text arrive once and in order after a restart and a lost receipt', async ({
  page,
  practice,
}) => {
  const { network, booking } = await openChatAndDisconnect(page, practice);
  await sendText(page, 'First');
  await sendPhoto(page);
  await sendText(page, 'Third');
  await waitForOfflineCache(page, practice, 'Third', 'chat');
  await waitForOfflineCache(page, practice, 'Hello doctor');

  await page.reload();
  await expect(page.getByText('Sends when you reconnect')).toHaveCount(3);
  await expect(page.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 64);
  network.loseNextReceipt();
  network.reconnect();

  await expect(getBubbles(page)).toHaveText([/^ThirdSent/, /^Sent/, /^FirstSent/, /^Hello/]);
  const messages = await listStoredMessages(practice, booking);
  expect(messages.map(({ text = 'image' }) => text)).toEqual([
    'Hello doctor',
    'First',
    'image',
    'Third',
  ]);
  await expect.poll(() => listStoredBlobs(page)).toEqual([]);
});

test('a queued message that arrives too late shows as not sent, with its text', async ({
  page,
  practice,
}) => {
  const { network, booking } = await openChatAndDisconnect(page, practice);
  await sendText(page, 'Bring your old tube');
  await cancelAsPatient(practice, booking);

  network.reconnect();

  await expect(getBubble(page, 'Bring your old tube')).toContainText('Not sent');
  await expect(page.getByRole('log').getByText(CANCELLED_REASON)).toBeVisible();
});

test('a message that is refused after its chat was left tags the booking', async ({
  page,
  practice,
}) => {
  const { network, booking } = await openChatAndDisconnect(page, practice);
  await sendText(page, 'Bring your old tube');
  await getButton(page, 'Back').click();
  await openTab(page, 'Bookings');
  await openTab(page, 'Past');
  await cancelAsPatient(practice, booking);

  network.reconnect();

  await expect(getButton(page, /Meera, 34, female/)).toContainText('Message not sent');
});

test('a refused photo is sent by trying again', async ({ page, practice }) => {
  await openChat(page, practice);
  const refusal = { code: 'too_many_requests', message: 'Try again later.' };
  await page.route('**/files', (route) => route.fulfill({ status: 429, json: refusal }), {
    times: 1,
  });
  await sendPhoto(page);

  await getButton(page, 'Try again').click();

  await expect(getBubbles(page)).toHaveText([/^Sent/, /^Hello/]);
});

test('a cancelled photo is never sent, and the text behind it is', async ({ page, practice }) => {
  const booking = await openChat(page, practice);
  await page.route('**/files', () => undefined);
  await sendPhoto(page);
  await sendText(page, 'Behind the photo');
  await expect(getBubble(page, 'Behind the photo')).toContainText('Sending');

  await getButton(page, 'Cancel photo').click();

  await expect(getBubbles(page)).toHaveText([/^Behind the photoSent/, /^Hello/]);
  expect(await listStoredMessages(practice, booking)).toHaveLength(2);
});

test('a photo that the device has removed shows as not sent', async ({ page, practice }) => {
  const { network } = await openChatAndDisconnect(page, practice);
  await sendPhoto(page);
  await page.evaluate(async () => caches.delete((await caches.keys())[0]));

  network.reconnect();

  await expect(page.getByRole('log').getByText(/no longer saved in Loupe/)).toBeVisible();
});

test('a queued photo is stored encrypted', async ({ page, practice }) => {
  await openChatAndDisconnect(page, practice);

  await sendPhoto(page);

  const blobs = await listStoredBlobs(page);
  expect(blobs.map((bytes) => bytes.includes('JFIF'))).toEqual([false]);
});

test('sign-out warns about a queued photo, then deletes it', async ({ page, practice }) => {
  await openChatAndDisconnect(page, practice);
  await sendPhoto(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Account');

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 chat message');
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect.poll(() => listStoredBlobs(page)).toEqual([]);
});
