import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createAcceptedBooking,
  createCompletedBooking,
  createPatientClient,
  createRequestedBooking,
  PATIENT,
  type Practice,
  setUpPractice,
} from '../support/bookings';
import { createApprovedPractitioner } from '../support/practitioners';
import { sharePrescription } from '../support/prescriptions';
import { connectSocket } from '../support/socket';
import { readBooking, sendAction } from './booking-steps';

const NOTES = 'Suspect nickel allergy. ';

function saveNotes({ practitioner }: Practice, { id }, edit: object) {
  return practitioner.sendRequest('PUT', `/bookings/${id}/notes`, edit);
}

test("the patient's next visit shows the earlier one's notes and prescription", async (t) => {
  const practice = await setUpPractice(t);
  const earlier = await createCompletedBooking(practice);
  await saveNotes(practice, earlier, { text: NOTES });
  await sharePrescription({ ...practice, booking: earlier });

  const { earlierVisits } = await readBooking(practice, await createRequestedBooking(practice));

  assert.deepEqual(earlierVisits, [
    {
      id: earlier.id,
      status: 'completed',
      start: earlier.slot.start,
      photoUrls: [],
      prescriptionSummary: { diagnosis: 'Hand eczema', medicineCount: 1 },
      privateNotes: NOTES,
    },
  ]);
});

test('earlier visits exclude other patients, other practitioners and visits not held', async (t) => {
  const practice = await setUpPractice(t);
  await createCompletedBooking({
    ...practice,
    practitioner: await createApprovedPractitioner(practice.server),
  });
  await sendAction(practice, await createAcceptedBooking(practice), 'cancel', { reason: 'Away' });
  await createCompletedBooking(practice, { patientId: 'other' });

  const detail = await readBooking(practice, await createRequestedBooking(practice));

  assert.deepEqual([detail.earlierVisitCount, detail.earlierVisits], [0, []]);
});

test('notes on a visit that did not take place show at the next one', async (t) => {
  const practice = await setUpPractice(t);
  const cancelled = await createAcceptedBooking(practice);
  await saveNotes(practice, cancelled, { text: NOTES });
  practice.server.setTime(cancelled.slot.start);
  await sendAction(practice, cancelled, 'cancel', { reason: 'We could not connect' });

  const { earlierVisits } = await readBooking(practice, await createRequestedBooking(practice));

  assert.equal(earlierVisits[0].privateNotes, NOTES);
});

test('completing a visit counts it for a follow-up that was already booked', async (t) => {
  const practice = await setUpPractice(t);
  const first = await createAcceptedBooking(practice);
  const followUp = await createAcceptedBooking(practice);

  practice.server.setTime(first.slot.start);
  await sendAction(practice, first, 'complete');

  assert.equal((await readBooking(practice, followUp)).earlierVisitCount, 1);
});

test('private notes reach neither the patient nor the platform', async (t) => {
  const practice = await setUpPractice(t);
  const { server } = practice;
  const booking = await createAcceptedBooking(practice);
  const patientSocket = await connectSocket(server, createPatientClient(server));
  await saveNotes(practice, booking, { text: NOTES });

  const outputs = [
    await server.platform.get(`/platform/bookings/${booking.id}`),
    await server.office.post(`/office/bookings/${booking.id}/cancel`, { reason: 'Duplicate' }),
    await patientSocket.readEvent('booking.updated'),
    await server.listPlatformEvents('booking.updated'),
    (await createPatientClient(server).sendRequest('GET', `/bookings/${booking.id}`)).body,
  ];

  assert.doesNotMatch(JSON.stringify(outputs), /nickel/);
});

test('notes edited on two devices keep both texts', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createAcceptedBooking(practice);

  await saveNotes(practice, booking, { text: 'From the tablet', baseText: '' });
  await saveNotes(practice, booking, { text: 'From the phone', baseText: '' });

  assert.equal(
    (await readBooking(practice, booking)).privateNotes,
    'From the tablet\n\nFrom the phone',
  );
});

test('notes over the limit are refused and the saved ones are kept', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createAcceptedBooking(practice);
  await saveNotes(practice, booking, { text: NOTES });

  const reply = await saveNotes(practice, booking, { text: 'x'.repeat(10_001) });

  assert.equal(reply.status, 422);
  assert.equal((await readBooking(practice, booking)).privateNotes, NOTES);
});

test('merged notes stop growing at 100,000 characters', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createAcceptedBooking(practice);
  const mergeVersion = (digit) =>
    saveNotes(practice, booking, { text: digit.repeat(10_000), baseText: '' });
  for (const digit of '12345678') await mergeVersion(digit);

  assert.equal((await mergeVersion('9')).status, 200);
  assert.equal((await mergeVersion('0')).status, 422);
});

test('a newly stated allergy reaches the open app', async (t) => {
  const practice = await setUpPractice(t);
  await createAcceptedBooking(practice);
  const socket = await connectSocket(practice.server, practice.practitioner);

  await practice.server.platform.put('/platform/patients/patient-1', {
    ...PATIENT,
    allergies: 'Sulfa',
  });

  assert.equal((await socket.readEvent('booking.updated')).patient.allergies, 'Sulfa');
});
