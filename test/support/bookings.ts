import type { TestContext } from 'node:test';

import { createApiClient } from './api-client';
import { createApprovedPractitioner, type TestPractitioner } from './practitioners';
import { setUpServer, type TestServer, type TestServerOptions } from './test-server';

export const PATIENT = { firstName: 'Meera', fullName: 'Meera Iyer', age: 34, sex: 'female' };

/** A server with one approved practitioner whose slots are open. */
export type Practice = { server: TestServer; practitioner: TestPractitioner };

export async function setUpPractice(testContext: TestContext, options?: TestServerOptions) {
  const server = await setUpServer(testContext, options);
  return { server, practitioner: await createApprovedPractitioner(server) };
}

export async function listOpenSlots({ server, practitioner }: Practice, limit = 100) {
  const path = `/platform/practitioners/${practitioner.id}/slots?limit=${limit}`;
  return (await server.platform.get(path)).items;
}

/** Saves the patient, and returns a request for the earliest open slot unless `options` differ. */
export async function buildBookingRequest(practice: Practice, options: any = {}) {
  const { patient, patientId = 'patient-1', ...fields } = options;
  await practice.server.platform.put(`/platform/patients/${patientId}`, { ...PATIENT, ...patient });
  const [slot] = await listOpenSlots(practice, 1);
  const { feeMinor } = await practice.practitioner.get('/me/profile');
  return { slotId: slot?.id, patientId, concern: 'Cracked, itchy palms', feeMinor, ...fields };
}

export async function createRequestedBooking(practice: Practice, options?: object) {
  const request = await buildBookingRequest(practice, options);
  return practice.server.platform.post('/platform/bookings', request);
}

export async function createAcceptedBooking(practice: Practice, options?: object) {
  const { id } = await createRequestedBooking(practice, options);
  return practice.practitioner.post(`/bookings/${id}/accept`);
}

/** Moves the clock to the start of the slot. */
export async function createCompletedBooking(practice: Practice, options?: object) {
  const { id, slot } = await createAcceptedBooking(practice, options);
  practice.server.setTime(slot.start);
  return practice.practitioner.post(`/bookings/${id}/complete`);
}

/** A client that calls as the patient, with a new token for each request. */
export function createPatientClient(server: TestServer, patientId = 'patient-1') {
  return createApiClient(server.url, async () => {
    const { accessToken } = await server.platform.post(`/platform/patients/${patientId}/token`);
    return accessToken;
  });
}
