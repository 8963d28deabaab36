import { HOUR_MS, MINUTE_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import {
  buildBookingRequest,
  createRequestedBooking,
  listOpenSlots,
  setUpPractice,
} from '../support/bookings';
import { PROFILE, suspendPractitioner } from '../support/practitioners';
import { connectSocket } from '../support/socket';
import { createImageForm } from '../support/uploads';
import { readBooking, readTimeline, sendAction } from './booking-steps';

const REASON = { reason: 'Needs an in-person examination' };

test('two patients requesting one slot together get one booking and one 409', async (t) => {
  const practice = await setUpPractice(t);
  const requests = [
    await buildBookingRequest(practice, { patientId: 'first' }),
    await buildBookingRequest(practice, { patientId: 'second' }),
  ];

  const replies = await Promise.all(
    requests.map((body) =>
      practice.server.platform.sendRequest('POST', '/platform/bookings', body),
    ),
  );

  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
});

test('a request repeated under its idempotency key returns the first booking', async (t) => {
  const practice = await setUpPractice(t);
  const request = await buildBookingRequest(practice);
  const sendRequest = () =>
    practice.server.platform.post('/platform/bookings', request, { 'idempotency-key': 'key-1' });

  const [first, second] = [await sendRequest(), await sendRequest()];

  assert.equal(second.id, first.id);
});

test('a request at an outdated fee is refused', async (t) => {
  const practice = await setUpPractice(t);
  const request = await buildBookingRequest(practice, { feeMinor: 70_000 });

  const reply = await practice.server.platform.sendRequest('POST', '/platform/bookings', request);

  assertRefusal(reply, 409, 'fee_changed');
});

test("a request cannot attach another patient's photo", async (t) => {
  const practice = await setUpPractice(t);
  const { platform } = practice.server;
  await buildBookingRequest(practice, { patientId: 'other' });
  const { url } = await platform.post('/platform/patients/other/files', await createImageForm());
  const request = await buildBookingRequest(practice, { photoUrls: [url] });

  assert.equal((await platform.sendRequest('POST', '/platform/bookings', request)).status, 422);
});

test('the fee and the commission rate are fixed when the request is made', async (t) => {
  const practice = await setUpPractice(t);
  const { server, practitioner } = practice;
  const booking = await createRequestedBooking(practice);
  await practitioner.put('/me/profile', { ...PROFILE, feeMinor: 200_000 });
  server.config.commissionBps = 5000;

  await sendAction(practice, booking, 'accept');
  server.setTime(booking.slot.start);
  await sendAction(practice, booking, 'complete');

  assert.equal((await practitioner.get('/wallet')).pendingMinor, 68_000);
});

test('accepting books the slot and publishes the booking', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createRequestedBooking(practice);
  const socket = await connectSocket(practice.server, practice.practitioner);

  const { body } = await sendAction(practice, booking, 'accept');

  assert.deepEqual([booking.slot.state, body.slot.state], ['held', 'booked']);
  assert.deepEqual(await socket.readEvent('booking.updated'), body);
});

for (const action of ['accept', 'decline']) {
  test(`repeating ${action} answers 200 and changes nothing`, async (t) => {
    const practice = await setUpPractice(t);
    const booking = await createRequestedBooking(practice);
    await sendAction(practice, booking, action, REASON);
    const expected = await readBooking(practice, booking);
    practice.server.advanceTime(MINUTE_MS);

    const reply = await sendAction(practice, booking, action, { reason: 'Another reason' });

    assert.equal(reply.status, 200);
    assert.deepEqual(await readBooking(practice, booking), expected);
  });
}

test('declining needs a reason', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createRequestedBooking(practice);

  const reply = await sendAction(practice, booking, 'decline', { reason: '  ' });

  assert.deepEqual([reply.status, reply.body.fields], [422, { reason: 'Give a reason.' }]);
});

test('declining asks the platform for a full refund', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createRequestedBooking(practice);

  await sendAction(practice, booking, 'decline', REASON);

  assert.deepEqual(await practice.server.listPlatformEvents('refund.requested'), [
    {
      bookingId: booking.id,
      amountMinor: 80_000,
      reason: 'declined',
      by: 'practitioner',
      attendance: { practitioner: false, patient: false, met: false },
    },
  ]);
});

test('a request expires after exactly two hours', async (t) => {
  const practice = await setUpPractice(t);
  const slotId = (await listOpenSlots(practice)).at(-1).id;
  const booking = await createRequestedBooking(practice, { slotId });

  practice.server.advanceTime(2 * HOUR_MS - 1);
  assert.equal((await readBooking(practice, booking)).status, 'requested');
  practice.server.advanceTime(1);

  assert.deepEqual(await readTimeline(practice, booking), [
    'requested by patient',
    'expired by system',
  ]);
});

test("a request expires at its slot's start when that is sooner", async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createRequestedBooking(practice);

  practice.server.setTime(booking.slot.start);

  assert.equal((await readBooking(practice, booking)).status, 'expired');
});

test('a request past its deadline cannot be accepted before the sweep has run', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createRequestedBooking(practice);

  practice.server.advanceTimeWithoutSweep(HOUR_MS);

  assertRefusal(await sendAction(practice, booking, 'accept'), 409, 'booking_expired');
});

test('a deadline that passed while the server was down is applied at start-up', async (t) => {
  const practice = await setUpPractice(t, { isPersistent: true });
  const booking = await createRequestedBooking(practice);
  await practice.server.stop();
  practice.server.advanceTime(3 * HOUR_MS);

  await practice.server.restart();

  assert.equal((await readBooking(practice, booking)).status, 'expired');
});

test('accepting a request that the patient cancelled says so', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createRequestedBooking(practice);
  await practice.server.platform.post(`/platform/bookings/${booking.id}/cancel`, REASON);

  const { status, body } = await sendAction(practice, booking, 'accept');

  assert.deepEqual([status, body.message], [409, 'The patient cancelled this booking.']);
});

test('a suspended practitioner cannot accept', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createRequestedBooking(practice);
  await suspendPractitioner(practice.server, practice.practitioner);

  assertRefusal(await sendAction(practice, booking, 'accept'), 409, 'not_approved');
});
