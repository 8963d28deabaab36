import { DAY_MS, MINUTE_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import {
  createAcceptedBooking,
  createCompletedBooking,
  createPatientClient,
  type Practice,
  setUpPractice,
} from '../support/bookings';
import { createJoinableBooking, joinCall, joinCallTogether } from '../support/calls';
import { suspendPractitioner } from '../support/practitioners';
import {
  closeJoinWindow,
  countNotifications,
  listBookingIds,
  readBooking,
  readTimeline,
  sendAction,
} from './booking-steps';

function joinAsPatient({ server }: Practice, booking) {
  return joinCall(server, createPatientClient(server), booking.id);
}

async function meetBriefly(practice: Practice, booking) {
  const { practitionerCall, patientCall } = await joinCallTogether(practice, booking);
  await patientCall.leaveCall();
  await practitionerCall.leaveCall();
}

test('a visit cannot be completed before it starts', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createAcceptedBooking(practice);

  assertRefusal(await sendAction(practice, booking, 'complete'), 409, 'visit_not_started');
});

test('a visit in which the two met can be completed before its start', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createAcceptedBooking(practice);
  practice.server.setTime(Date.parse(booking.slot.start) - 10 * MINUTE_MS);
  await meetBriefly(practice, booking);

  await sendAction(practice, booking, 'complete');

  assert.deepEqual((await readTimeline(practice, booking)).slice(2), [
    'joined by practitioner',
    'joined by patient',
    'completed by practitioner',
  ]);
});

test('completing without a call says so on the timeline and to the platform', async (t) => {
  const practice = await setUpPractice(t);

  const booking = await createCompletedBooking(practice);

  assert.ok((await readTimeline(practice, booking)).includes('held_another_way by practitioner'));
  const events = await practice.server.listPlatformEvents('booking.updated');
  assert.equal(events.find(({ status }) => status === 'completed').attendance.met, false);
});

test('repeating complete posts no second earning', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createCompletedBooking(practice);

  const reply = await sendAction(practice, booking, 'complete');

  assert.deepEqual(reply.body, booking);
  assert.equal((await practice.practitioner.get('/wallet')).pendingMinor, 68_000);
});

test('a visit is a no-show exactly 15 minutes after its start', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createJoinableBooking(practice);

  practice.server.advanceTime(15 * MINUTE_MS - 1);
  assert.equal((await readBooking(practice, booking)).status, 'accepted');
  practice.server.advanceTime(1);

  assert.equal((await readBooking(practice, booking)).status, 'no_show');
});

test("a no-show's refund says that the practitioner attended", async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createJoinableBooking(practice);
  await joinCall(practice.server, practice.practitioner, booking.id);

  practice.server.advanceTime(15 * MINUTE_MS);

  const [{ reason, attendance }] = await practice.server.listPlatformEvents('refund.requested');
  assert.equal(reason, 'no_show');
  assert.deepEqual(attendance, { practitioner: true, patient: false, met: false });
});

test('a no-show cannot be completed before the sweep has run', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createJoinableBooking(practice);

  practice.server.advanceTimeWithoutSweep(15 * MINUTE_MS);

  assertRefusal(await sendAction(practice, booking, 'complete'), 409, 'booking_no_show');
});

test('a waiting patient who rejoins causes one notification', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createJoinableBooking(practice);

  await (await joinAsPatient(practice, booking)).leaveCall();
  await joinAsPatient(practice, booking);

  assert.equal(await countNotifications(practice, 'Your patient is waiting'), 1);
});

test('a visit in which the two missed each other is cancelled when the call closes', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createJoinableBooking(practice);
  await (await joinAsPatient(practice, booking)).leaveCall();
  await joinCall(practice.server, practice.practitioner, booking.id);

  closeJoinWindow(practice, booking);

  const [{ reason, by, attendance }] = await practice.server.listPlatformEvents('refund.requested');
  assert.deepEqual([reason, by], ['cancelled', 'system']);
  assert.deepEqual(attendance, { practitioner: true, patient: true, met: false });
});

test('a visit in which the two met briefly stays at the top of Upcoming', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createJoinableBooking(practice);
  await meetBriefly(practice, booking);

  practice.server.advanceTime(3 * DAY_MS);
  const laterBooking = await createAcceptedBooking(practice);

  const ids = await listBookingIds(practice, { status: 'accepted,in_progress' });
  assert.deepEqual(ids, [booking.id, laterBooking.id]);
});

test('a visit left open causes one reminder a day until it is closed', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createJoinableBooking(practice);
  await meetBriefly(practice, booking);

  closeJoinWindow(practice, booking);
  practice.server.advanceTime(DAY_MS / 2);
  practice.server.advanceTime(DAY_MS / 2);
  await sendAction(practice, booking, 'complete');
  practice.server.advanceTime(DAY_MS);

  assert.equal(await countNotifications(practice, 'A visit is still open'), 2);
});

test('a suspended practitioner can hold and complete an accepted visit', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createJoinableBooking(practice);
  await suspendPractitioner(practice.server, practice.practitioner);

  await meetBriefly(practice, booking);

  assert.equal((await sendAction(practice, booking, 'complete')).body.status, 'completed');
});
