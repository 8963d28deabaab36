import type { Page } from '@playwright/test';

import { createAcceptedBooking, type Practice } from '../support/bookings';
import { sendPatientMessages } from '../support/chat';
import { createImage } from '../support/uploads';
import { expect, getButton, openApp } from './fixtures';
import { chooseFile } from './profile-steps';

/** Opens the chat of a new booking in which the patient has already written `texts`. */
export async function openChat(page: Page, practice: Practice, texts = ['Hello doctor']) {
  const booking = await createAcceptedBooking(practice);
  sendPatientMessages(practice.server, booking, ...texts);
  await openApp(page, practice, `/bookings/${booking.id}/chat`);
  await expect(getBubble(page, texts.at(-1))).toBeVisible();
  return booking;
}

/** Newest first. */
export function getBubbles(page: Page) {
  return page.getByRole('log', { name: 'Messages' }).getByRole('article');
}

export function getBubble(page: Page, text: string) {
  return getBubbles(page).filter({ has: page.getByText(text, { exact: true }) });
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

export async function sendPhoto(page: Page, image = createImage()) {
  const file = { name: 'palm.jpg', mimeType: 'image/jpeg', buffer: await image.toBuffer() };
  await chooseFile(page, 'Add a photo', file);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Remove photo')).toBeHidden();
}

/** What the server holds, oldest first. */
export async function listStoredMessages({ practitioner }: Practice, booking) {
  return (await practitioner.get(`/bookings/${booking.id}/messages`)).items.reverse();
}

/** Lets a test cut the app off from the API, or lose a receipt. Call it before the page loads. */
export async function interceptNetwork(page: Page) {
  let isConnected = true;
  let isNextReceiptLost = false;
  let appSocket;

  await page.route(
    ({ protocol, pathname }) => protocol === 'http:' && !pathname.startsWith('/app'),
    (route) => (isConnected ? route.continue() : route.abort()),
  );
  await page.routeWebSocket('**/ws', (socket) => {
    if (!isConnected) return socket.close();
    appSocket = socket;
    socket.connectToServer().onMessage((frame) => {
      if (!isNextReceiptLost || JSON.parse(frame).event !== 'message.new')
        return socket.send(frame);
      isNextReceiptLost = false;
      return socket.close();
    });
  });

  return {
    async disconnect() {
      isConnected = false;
      await appSocket?.close();
    },
    reconnect: () => void (isConnected = true),
    loseNextReceipt: () => void (isNextReceiptLost = true),
  };
}

/** The bytes of every queued image, as they are stored on the device. */
export async function listStoredBlobs(page: Page) {
  const blobs = await page.evaluate(async () => {
    const byteArrays = [];
    for (const cacheName of await caches.keys()) {
      for (const response of await (await caches.open(cacheName)).matchAll()) {
        byteArrays.push([...new Uint8Array(await response.arrayBuffer())]);
      }
    }
    return byteArrays;
  });
  return blobs.map((bytes) => Buffer.from(bytes));
}
