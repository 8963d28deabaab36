import { DAY_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { assertRefusal } from '../support/api-client';
import {
  createCompletedBooking,
  createPatientClient,
  PATIENT,
  setUpPractice,
} from '../support/bookings';
import { approvePractitioner, suspendPractitioner, uploadLicence } from '../support/practitioners';
import { setUpVisit, sharePrescription } from '../support/prescriptions';
import { connectSocket } from '../support/socket';
import { createImageForm } from '../support/uploads';
import { listBookingIds, readBooking } from './booking-steps';

/** A practitioner who is back in review, with a visit that was completed 7 days ago. */
async function setUpLockedVisit(testContext: TestContext) {
  const practice = await setUpPractice(testContext);
  const booking = await createCompletedBooking(practice);
  practice.server.advanceTime(7 * DAY_MS);
  await uploadLicence(practice.practitioner);
  return { practice, booking };
}

test('a suspended practitioner loses access to a visit when its chat closes', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createCompletedBooking(practice);
  await suspendPractitioner(practice.server, practice.practitioner);

  practice.server.advanceTime(7 * DAY_MS - 1);
  assert.equal((await readBooking(practice, booking)).id, booking.id);
  practice.server.advanceTime(1);

  const reply = await practice.practitioner.sendRequest('GET', `/bookings/${booking.id}`);
  assertRefusal(reply, 409, 'not_approved');
});

test('a locked visit is not listed', async (t) => {
  const { practice } = await setUpLockedVisit(t);

  assert.deepEqual(await listBookingIds(practice, {}), []);
});

test('a locked visit does not count as a prescription due', async (t) => {
  const { practice } = await setUpLockedVisit(t);

  assert.equal((await practice.practitioner.get('/me/booking-counts')).prescriptionDueCount, 0);
});

test("a locked visit's prescription is closed to the practitioner but not the patient", async (t) => {
  const visit = await setUpVisit(t);
  const { id } = await sharePrescription(visit);
  await suspendPractitioner(visit.server, visit.practitioner);

  visit.server.advanceTime(7 * DAY_MS);

  for (const path of [`/prescriptions/${id}`, `/prescriptions/${id}/document`]) {
    assertRefusal(await visit.practitioner.sendRequest('GET', path), 409, 'not_approved');
    assert.equal((await createPatientClient(visit.server).sendRequest('GET', path)).status, 200);
  }
});

test("a locked visit's photo is closed to the practitioner", async (t) => {
  const practice = await setUpPractice(t);
  const { server, practitioner } = practice;
  await server.platform.put('/platform/patients/patient-1', PATIENT);
  const { url } = await createPatientClient(server).post('/files', await createImageForm());
  await createCompletedBooking(practice, { photoUrls: [url] });
  await suspendPractitioner(server, practitioner);
  assert.equal((await practitioner.sendRequest('GET', url)).status, 200);

  server.advanceTime(7 * DAY_MS);

  assertRefusal(await practitioner.sendRequest('GET', url), 409, 'not_approved');
});

test("a patient's new details do not reach the practitioner through a locked visit", async (t) => {
  const { server, practitioner } = (await setUpLockedVisit(t)).practice;
  const socket = await connectSocket(server, practitioner);

  await server.platform.put('/platform/patients/patient-1', { ...PATIENT, allergies: 'Sulfa' });

  assert.deepEqual(await socket.readPendingFrames(), []);
});

test('approval unlocks the older visits', async (t) => {
  const { practice, booking } = await setUpLockedVisit(t);

  await approvePractitioner(practice.server, practice.practitioner);

  assert.deepEqual(await listBookingIds(practice, {}), [booking.id]);
});
