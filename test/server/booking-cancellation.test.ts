import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import {
  createAcceptedBooking,
  createCompletedBooking,
  createRequestedBooking,
  listOpenSlots,
  type Practice,
  setUpPractice,
} from '../support/bookings';
import { createJoinableBooking, joinCall, joinCallTogether } from '../support/calls';
import { CANCELLATION_REASON, readBooking, sendCancellation } from './booking-steps';

function cancelRestOfDay({ practitioner }: Practice, bookings) {
  const body = { reason: CANCELLATION_REASON, bookingIds: bookings.map(({ id }) => id) };
  return practitioner.sendRequest('POST', '/me/cancel-rest-of-day', body);
}

for (const by of ['patient', 'practitioner', 'office']) {
  test(`a cancellation by the ${by} records who and why, and refunds once`, async (t) => {
    const practice = await setUpPractice(t);
    const booking = await createAcceptedBooking(practice);

    await sendCancellation(practice, by, booking);
    const { status, outcome } = (await sendCancellation(practice, by, booking)).body;

    assert.deepEqual([status, outcome.by, outcome.reason], ['cancelled', by, CANCELLATION_REASON]);
    assert.equal((await practice.server.listPlatformEvents('refund.requested')).length, 1);
  });

  test(`the ${by} cannot cancel a completed visit`, async (t) => {
    const practice = await setUpPractice(t);
    const booking = await createCompletedBooking(practice);

    assertRefusal(await sendCancellation(practice, by, booking), 409, 'booking_completed');
  });
}

test('once the call has started, the practitioner can cancel and the patient cannot', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createJoinableBooking(practice);
  await joinCall(practice.server, practice.practitioner, booking.id);

  assertRefusal(await sendCancellation(practice, 'patient', booking), 409, 'booking_in_progress');
  assert.equal((await sendCancellation(practice, 'practitioner', booking)).status, 200);
});

test('a booking is marked as refunded after a cancellation or a back-office refund', async (t) => {
  const practice = await setUpPractice(t);
  const completed = await createCompletedBooking(practice);

  const refunded = await practice.server.office.post(`/office/bookings/${completed.id}/refund`, {
    reason: 'Complaint upheld',
  });
  const cancelled = (
    await sendCancellation(practice, 'patient', await createAcceptedBooking(practice))
  ).body;

  assert.deepEqual(
    [completed.isRefunded, refunded.isRefunded, cancelled.isRefunded],
    [false, true, true],
  );
});

test("cancelling the rest of today cancels today's visits and declines its requests", async (t) => {
  const practice = await setUpPractice(t);
  const bookings = [await createAcceptedBooking(practice), await createRequestedBooking(practice)];

  const { body } = await cancelRestOfDay(practice, bookings);

  assert.deepEqual(
    body.bookings.map(({ status, outcome }) => [status, outcome.reason]),
    [
      ['cancelled', CANCELLATION_REASON],
      ['declined', CANCELLATION_REASON],
    ],
  );
});

test('cancelling the rest of today blocks the time until midnight', async (t) => {
  const practice = await setUpPractice(t);

  await cancelRestOfDay(practice, [await createAcceptedBooking(practice)]);

  assert.equal((await listOpenSlots(practice, 1))[0].start, '2027-01-12T10:00:00.000+05:30');
});

test('cancelling the rest of today spares a visit that was held and later days', async (t) => {
  const practice = await setUpPractice(t);
  const laterVisit = await createAcceptedBooking(practice, {
    slotId: (await listOpenSlots(practice)).at(-1).id,
  });
  const heldVisit = await createJoinableBooking(practice);
  await joinCallTogether(practice, heldVisit);

  const { body } = await cancelRestOfDay(practice, [heldVisit, laterVisit]);

  assert.deepEqual(body.bookings, []);
});

test('cancelling the rest of today changes nothing if it would affect an unlisted patient', async (t) => {
  const practice = await setUpPractice(t);
  const listedVisit = await createAcceptedBooking(practice);
  await createRequestedBooking(practice);

  assertRefusal(await cancelRestOfDay(practice, [listedVisit]), 409, 'bookings_changed');

  assert.equal((await readBooking(practice, listedVisit)).status, 'accepted');
});
