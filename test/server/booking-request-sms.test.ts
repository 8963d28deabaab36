import { MINUTE_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createAcceptedBooking,
  createRequestedBooking,
  type Practice,
  setUpPractice,
} from '../support/bookings';
import { connectSocket } from '../support/socket';
import { waitUntil } from '../support/wait';

async function listRequestSms({ server }: Practice) {
  await waitUntil(
    () => !server.getContext().db.getRow("SELECT 1 FROM outbox WHERE destination = 'sms'"),
  );
  return server.smsGateway.messages.filter(({ text }) => text.includes('booking request'));
}

test('a practitioner with no connection gets an SMS without patient details', async (t) => {
  const practice = await setUpPractice(t);

  await createRequestedBooking(practice);

  const [{ to, text }] = await listRequestSms(practice);
  assert.equal(to, practice.practitioner.phone);
  assert.equal(text, 'You have a new booking request. Open Loupe to answer it by 10:00 am.');
});

test('a connected practitioner gets no request SMS', async (t) => {
  const practice = await setUpPractice(t);
  await connectSocket(practice.server, practice.practitioner);

  await createRequestedBooking(practice);

  assert.deepEqual(await listRequestSms(practice), []);
});

test('at most one request SMS is sent in 15 minutes', async (t) => {
  const practice = await setUpPractice(t);
  await createRequestedBooking(practice);

  practice.server.advanceTime(15 * MINUTE_MS - 1);
  await createRequestedBooking(practice);
  assert.equal((await listRequestSms(practice)).length, 1);

  practice.server.advanceTime(1);
  await createRequestedBooking(practice);
  assert.equal((await listRequestSms(practice)).length, 2);
});

test('a request that arrives soon after an answered one gets its SMS after 15 minutes', async (t) => {
  const practice = await setUpPractice(t);
  await createAcceptedBooking(practice);
  practice.server.advanceTime(5 * MINUTE_MS);
  await createRequestedBooking(practice);

  practice.server.advanceTime(10 * MINUTE_MS);
  practice.server.advanceTime(15 * MINUTE_MS);

  const deadlines = (await listRequestSms(practice)).map(({ text }) => text.split(' by ')[1]);
  assert.deepEqual(deadlines, ['10:00 am.', '10:20 am.']);
});

test('a request that is answered within the 15 minutes gets no late SMS', async (t) => {
  const practice = await setUpPractice(t);
  await createAcceptedBooking(practice);
  practice.server.advanceTime(5 * MINUTE_MS);
  await createAcceptedBooking(practice);

  practice.server.advanceTime(10 * MINUTE_MS);

  assert.equal((await listRequestSms(practice)).length, 1);
});

test('the request SMS can be turned off', async (t) => {
  const practice = await setUpPractice(t);
  await practice.practitioner.put('/me/notification-settings', { requestSms: false });

  await createRequestedBooking(practice);

  assert.deepEqual(await listRequestSms(practice), []);
});
