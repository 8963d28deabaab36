import { DAY_MS } from '@loupe/domain/time/durations';
import sharp from 'sharp';

import {
  createAcceptedBooking,
  createCompletedBooking,
  createPatientClient,
} from '../support/bookings';
import { createNumberedTexts, sendPatientMessages } from '../support/chat';
import { createImage, createUploadForm } from '../support/uploads';
import {
  getBubble,
  getBubbles,
  getComposer,
  listStoredMessages,
  openChat,
  sendPhoto,
  sendText,
} from './chat-steps';
import { expect, getButton, openApp, test } from './fixtures';
import { waitForOfflineCache } from './offline-steps';

/** Scrolls towards older messages until the one with `text` is on screen. */
async function scrollBackTo(page, text: string) {
  await expect(async () => {
    await page.getByRole('log').evaluate((list) => (list.scrollTop += list.clientHeight));
    expect(await getBubble(page, text).count()).toBe(1);
  }).toPass({ intervals: [100] });
  await getBubble(page, text).scrollIntoViewIfNeeded();
}

test('both sides of a conversation appear as they are sent', async ({ page, practice }) => {
  const booking = await openChat(page, practice);

  await sendText(page, 'Use a <pea size & thin layer');
  await expect(getBubbles(page).first()).toContainText('Sent 9:00 am');
  sendPatientMessages(practice.server, booking, 'धन्यवाद');

  await expect(getBubbles(page)).toContainText(['धन्यवाद', '<pea size & thin', 'Hello doctor']);
  await expect(getComposer(page)).toHaveValue('');
});

test('a rotated photo reaches the patient upright and without its location', async ({
  page,
  practice,
}) => {
  const booking = await openChat(page, practice);
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } };

  await sendPhoto(page, createImage(4000, 3000).withExif(exif).withMetadata({ orientation: 6 }));

  await expect(getBubbles(page).first()).toContainText('Sent 9:00 am');
  const { imageUrl } = (await listStoredMessages(practice, booking)).at(-1);
  const { bytes } = await createPatientClient(practice.server).sendRequest('GET', imageUrl);
  const metadata = await sharp(bytes).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([2250, 3000, undefined]);
});

test("a patient's photo opens at full size", async ({ page, practice }) => {
  const booking = await openChat(page, practice);
  const form = createUploadForm(await createImage(1200, 900).toBuffer());
  const { url } = await createPatientClient(practice.server).post('/files', form);
  sendPatientMessages(practice.server, booking, { imageUrl: url });

  await getButton(page, 'Open photo').click();

  await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test("a booking's card counts unread messages until the chat is opened", async ({
  page,
  practice,
}) => {
  const booking = await createAcceptedBooking(practice);
  await openApp(page, practice, '/bookings');
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  const card = getButton(page, /Meera, 34, female/);

  sendPatientMessages(practice.server, booking, 'One', 'Two');
  await expect(card).toContainText('2 new messages');
  await card.click();
  await getButton(page, /^Chat/).click();
  await expect(getBubble(page, 'Two')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(card).not.toContainText('new message');
});

test('text that is still in the composer survives a restart', async ({ page, practice }) => {
  await openChat(page, practice);
  await getComposer(page).fill('Half a thought');
  await waitForOfflineCache(page, practice, 'Half a thought', 'chat');

  await page.reload();

  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('the chat turns read-only after 7 days, and keeps the text being typed', async ({
  page,
  practice,
}) => {
  const booking = await createCompletedBooking(practice);
  await openApp(page, practice, `/bookings/${booking.id}/chat`);
  await getComposer(page).fill('One more thing');

  practice.server.advanceTime(7 * DAY_MS);

  await expect(page.getByRole('status').getByText(/closed 7 days after the visit/)).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
  await expect(getBubble(page, 'One more thing')).toContainText('Not sent');
});

test('a shared prescription is a line that opens it', async ({ page, practice, practitioner }) => {
  const booking = await createCompletedBooking(practice);
  await openApp(page, practice, `/bookings/${booking.id}/chat`);
  await expect(page.getByRole('heading', { name: 'No messages' })).toBeVisible();
  const content = { diagnosis: 'Hand eczema', notes: '', medicines: [], advice: 'Moisturize' };
  const { id, revision } = await practitioner.post(`/bookings/${booking.id}/prescription`, content);

  await practitioner.post(`/prescriptions/${id}/share`, { revision });
  await getButton(page, /Prescription shared.*Hand eczema/).click();

  await expect(page).toHaveURL(`${practice.server.url}/app/prescriptions/${id}`);
});

test('a thread of 5,000 messages loads older pages with few rows mounted', async ({
  page,
  practice,
}) => {
  await openChat(page, practice, createNumberedTexts(5000));

  await scrollBackTo(page, 'Message 4850');

  await expect.poll(() => getBubbles(page).count()).toBeLessThan(100);
});

test('a new message neither moves nor is read by someone who scrolled back', async ({
  page,
  practice,
  practitioner,
}) => {
  const booking = await openChat(page, practice, createNumberedTexts(40));
  await expect.poll(() => practitioner.get('/messages/unread')).toEqual({ countsByBookingId: {} });
  await scrollBackTo(page, 'Message 20');
  await expect(getButton(page, 'Latest')).toBeVisible();
  const boxBefore = await getBubble(page, 'Message 20').boundingBox();

  sendPatientMessages(practice.server, booking, 'Are you there?');

  await expect(getButton(page, '1 new message')).toBeVisible();
  expect(await getBubble(page, 'Message 20').boundingBox()).toEqual(boxBefore);
  await getButton(page, '1 new message').click();
  await expect(getBubble(page, 'Are you there?')).toBeInViewport();
});
