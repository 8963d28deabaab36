import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { createRequestedBooking } from '../support/bookings';
import { test as base, expect, getButton, openApp } from './fixtures';

const PATIENT_TEXT = /Meera|Iyer|itchy|palms|eczema/i;

const test = base.extend({
  /** A stand-in for Sentry on loopback. It keeps each request whole. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  receiver: async ({}, provide) => {
    const requests = [];
    const server = createServer(async (request, response) => {
      requests.push({ url: request.url, headers: request.headers, body: await readText(request) });
      response.setHeader('Access-Control-Allow-Origin', '*').end('{}');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await provide({ dsn: `http://key@127.0.0.1:${server.address().port}/1`, requests });
    server.close().closeAllConnections();
  },
  serverOptions: ({ receiver }, provide) => provide({ sentryDsn: receiver.dsn }),
  // The usual page fails a test on an uncaught error, which these tests raise on purpose.
  page: async ({ context }, provide) => provide(await context.newPage()),
});

/** An envelope is three JSON lines: its header, the item's header and the event. */
async function readFirstEvent(receiver) {
  await expect.poll(() => receiver.requests.length).toBeGreaterThan(0);
  return JSON.parse(receiver.requests[0].body.split('\n')[2]);
}

test('a crash full of patient text is reported with none of it', async ({
  page,
  practice,
  receiver,
}) => {
  const booking = await createRequestedBooking(practice);
  await openApp(page, practice, '/bookings?q=Meera');
  await page.waitForFunction(() => window.__SENTRY__ && window.onerror);
  await getButton(page, /^Meera, 34, female/).click();

  await page.evaluate(() => {
    console.error('Saving a draft for Meera Iyer');
    const message = 'Meera Iyer has eczema\n  at night (palms.js:1:2)\n  at itchy@/palms:3:4';
    const error = new Error(message, { cause: new TypeError('Cracked, itchy palms') });
    reportError(Object.assign(error, { name: 'MeeraError', diagnosis: 'eczema' }));
    void Promise.reject({ Meera: 'eczema' });
    void Promise.reject('Meera Iyer');
  });

  await expect.poll(() => receiver.requests.length).toBe(3);
  expect(JSON.stringify(receiver.requests)).not.toMatch(PATIENT_TEXT);
  expect(JSON.stringify(receiver.requests)).not.toContain(booking.id);
});

test('a screen that fails to render is reported with its position in the bundle', async ({
  page,
  practice,
  receiver,
}) => {
  await page.route('**/faqs?*', (route) => route.fulfill({ json: { items: [null] } }));

  await openApp(page, practice, '/help');

  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  const [{ type, stacktrace }] = (await readFirstEvent(receiver)).exception.values;
  expect(type).toBe('TypeError');
  expect(stacktrace.frames.at(-1)).toEqual({
    filename: expect.stringMatching(/\.js$/),
    lineno: expect.any(Number),
    colno: expect.any(Number),
  });
});

base('Sentry is not loaded without a DSN', async ({ page, practice }) => {
  await openApp(page, practice);
  await page.waitForLoadState('networkidle');

  expect(await page.evaluate(() => '__SENTRY__' in window)).toBe(false);
});
