import { DAY_MS, MINUTE_MS, SECOND_MS } from '@loupe/domain/time/durations';
import { enqueueSms } from '@loupe/server/outbox/enqueue';
import { createWebhookSender } from '@loupe/server/outbox/webhook-sender';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRequestedBooking, setUpPractice } from '../support/bookings';
import { createEnvironment } from '../support/environment';
import { waitUntil } from '../support/wait';
import { setUpWebhookReceiver } from '../support/webhook-receiver';

const { WEBHOOK_SECRET } = createEnvironment({});

/** A practice whose outbox posts over HTTP, to receivers that verify each signature. */
async function setUpDelivery(testContext) {
  const platform = await setUpWebhookReceiver(testContext, WEBHOOK_SECRET);
  const gateway = await setUpWebhookReceiver(testContext, WEBHOOK_SECRET);
  const practice = await setUpPractice(testContext, { isPersistent: true });
  practice.server.services.sendPlatformEvent = createWebhookSender(platform.url, WEBHOOK_SECRET);
  practice.server.services.sendSms = createWebhookSender(gateway.url, WEBHOOK_SECRET);
  return { ...practice, platform, gateway };
}

async function createDeclinedBooking(practice) {
  const { id } = await createRequestedBooking(practice);
  return practice.practitioner.post(`/bookings/${id}/decline`, { reason: 'Needs a biopsy' });
}

function isRefund({ type }) {
  return type === 'refund.requested';
}

async function listUndelivered({ server }) {
  return (await server.office.get('/office/undelivered-webhooks')).items;
}

function waitForRefundAttempt(practice, attemptCount) {
  return waitUntil(async () => {
    const refund = (await listUndelivered(practice)).find(isRefund);
    return refund.attemptCount === attemptCount && refund;
  });
}

test('a decline while the platform is down is refunded once, under one id, after a restart', async (t) => {
  const practice = await setUpDelivery(t);
  const { server, platform } = practice;
  platform.getStatus = () => 503;
  const booking = await createDeclinedBooking(practice);
  const { id } = await waitForRefundAttempt(practice, 1);

  platform.getStatus = () => 200;
  await server.restart();

  await waitUntil(async () => (await listUndelivered(practice)).length === 0);
  assert.deepEqual(
    platform.attempts.filter(isRefund).map((attempt) => attempt.id),
    [id, id],
  );
  const refunds = platform.messages
    .filter(isRefund)
    .map(({ data }) => [data.bookingId, data.amountMinor, data.reason]);
  assert.deepEqual(refunds, [[booking.id, 80_000, 'declined']]);
});

test('an event carries no typed text', async (t) => {
  const practice = await setUpDelivery(t);

  await createDeclinedBooking(practice);

  await waitUntil(async () => (await listUndelivered(practice)).length === 0);
  assert.ok(practice.platform.messages.some(isRefund));
  assert.doesNotMatch(JSON.stringify(practice.platform.messages), /biopsy|Meera|itchy/);
});

test('the retry delay doubles up to five minutes', async (t) => {
  const practice = await setUpDelivery(t);
  practice.platform.getStatus = () => 500;
  await createDeclinedBooking(practice);

  const delays = [];
  for (let attemptCount = 1; attemptCount <= 11; attemptCount += 1) {
    const { nextAttemptAt } = await waitForRefundAttempt(practice, attemptCount);
    delays.push((Date.parse(nextAttemptAt) - practice.server.getNow()) / SECOND_MS);
    practice.server.setTime(nextAttemptAt);
  }

  assert.deepEqual(delays, [1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('after 7 days of refusals an SMS is dropped, but a refund is not', async (t) => {
  const practice = await setUpDelivery(t);
  const { server, gateway, platform } = practice;
  gateway.getStatus = platform.getStatus = () => 400;
  await createDeclinedBooking(practice);
  const findSms = async () => (await listUndelivered(practice)).find(({ type }) => type === 'sms');
  await waitUntil(async () => (await findSms()).attemptCount === 1);
  await waitForRefundAttempt(practice, 1);

  server.advanceTime(7 * DAY_MS);

  await waitUntil(async () => !(await findSms()));
  assert.match((await waitForRefundAttempt(practice, 2)).lastError, /status 400/);
});

test('a redirect counts as a failure and is not followed', async (t) => {
  const practice = await setUpDelivery(t);
  practice.platform.getStatus = () => 307;

  await createDeclinedBooking(practice);

  assert.match((await waitForRefundAttempt(practice, 1)).lastError, /status 307/);
  assert.equal(practice.platform.attempts.filter(isRefund).length, 1);
});

test('events that are always refused do not block a later one', async (t) => {
  const practice = await setUpDelivery(t);
  const { server, platform } = practice;
  platform.getStatus = (message) => (isRefund(message) ? 200 : 400);
  for (let index = 0; index < 12; index += 1) await createRequestedBooking(practice);
  server.advanceTime(MINUTE_MS);

  const booking = await createDeclinedBooking(practice);

  const refund = await waitUntil(() => platform.messages.find(isRefund));
  assert.equal(refund.data.bookingId, booking.id);
});

test('an SMS gateway that never answers delays neither requests nor platform events', async (t) => {
  const practice = await setUpDelivery(t);
  const { server, gateway, platform } = practice;
  gateway.getStatus = () => null;
  for (let index = 0; index < 100; index += 1) {
    enqueueSms(server.getContext(), { to: '+919876543210', text: 'Reminder' });
  }
  await waitUntil(() => gateway.attempts.length > 0);

  const booking = await createDeclinedBooking(practice);

  const refund = await waitUntil(() => platform.messages.find(isRefund));
  assert.equal(refund.data.bookingId, booking.id);
});

test('a platform that never answers delays neither requests nor SMS', async (t) => {
  const practice = await setUpDelivery(t);
  const { server, gateway, platform } = practice;
  platform.getStatus = () => null;
  for (let index = 0; index < 10; index += 1) await createDeclinedBooking(practice);

  enqueueSms(server.getContext(), { to: '+919876543210', text: 'Reminder' });

  const sms = await waitUntil(() => gateway.messages.find(({ text }) => text === 'Reminder'));
  assert.equal(sms.to, '+919876543210');
});
