import type { TestContext } from 'node:test';

import { createCompletedBooking, type Practice, setUpPractice } from './bookings';

/** Has only the fields that every client knows. */
export const LINE = {
  name: 'Clobetasol',
  form: 'ointment',
  strength: '0.05%',
  dose: 'Thin layer',
  frequency: 'twice a day',
  durationDays: 14,
  instructions: 'After washing',
};

export const CONTENT = { diagnosis: 'Hand eczema', medicines: [LINE], advice: 'Wear gloves' };

/** A practice with one completed booking. */
export type Visit = Practice & { booking: any };

export async function createVisit(practice: Practice, options?: object): Promise<Visit> {
  return { ...practice, booking: await createCompletedBooking(practice, options) };
}

export async function setUpVisit(testContext: TestContext, options?: object) {
  return createVisit(await setUpPractice(testContext), options);
}

/** Returns the reply whatever its status. */
export function sendDraft({ practitioner, booking }: Visit, fields = {}) {
  const path = `/bookings/${booking.id}/prescription`;
  return practitioner.sendRequest('POST', path, { ...CONTENT, ...fields });
}

export function saveDraft({ practitioner, booking }: Visit, fields = {}) {
  return practitioner.post(`/bookings/${booking.id}/prescription`, { ...CONTENT, ...fields });
}

/** Returns the reply whatever its status. */
export function sendShare({ practitioner }: Visit, { id, revision }: any) {
  return practitioner.sendRequest('POST', `/prescriptions/${id}/share`, { revision });
}

export async function sharePrescription(visit: Visit, fields = {}) {
  const { id, revision } = await saveDraft(visit, fields);
  return visit.practitioner.post(`/prescriptions/${id}/share`, { revision });
}

export function shareCorrection(visit: Visit, { id }: any, fields = {}) {
  return sharePrescription(visit, { replacesId: id, correctionReason: 'Dose changed', ...fields });
}

export function voidPrescription({ practitioner }: Visit, { id }: any) {
  return practitioner.post(`/prescriptions/${id}/void`, { reason: 'Wrong patient' });
}

export async function listPrescriptions({ practitioner, booking }: Visit) {
  return (await practitioner.get(`/bookings/${booking.id}`)).prescriptions;
}
