import { getJoinWindow } from '@loupe/domain/bookings/lifecycle';

import { createPatientClient, PATIENT, type Practice } from '../support/bookings';
import { createApprovedPractitioner } from '../support/practitioners';
import type { TestServer } from '../support/test-server';

export const CANCELLATION_REASON = 'A family emergency';

export function readBooking({ practitioner }: Practice, { id }: { id: string }) {
  return practitioner.get(`/bookings/${id}`);
}

export async function readTimeline(practice: Practice, booking: { id: string }) {
  const { timeline } = await readBooking(practice, booking);
  return timeline.map(({ type, by }) => `${type} by ${by}`);
}

export async function listBookingIds({ practitioner }: Practice, query: Record<string, string>) {
  const { items } = await practitioner.get(`/bookings?${new URLSearchParams(query)}`);
  return items.map(({ id }) => id);
}

export function sendAction(
  { practitioner }: Practice,
  { id }: { id: string },
  action: string,
  body?: object,
) {
  return practitioner.sendRequest('POST', `/bookings/${id}/${action}`, body);
}

export function sendCancellation({ server, practitioner }: Practice, by: string, { id }) {
  const [client, prefix] = {
    patient: [server.platform, '/platform'],
    practitioner: [practitioner, ''],
    office: [server.office, '/office'],
  }[by];
  return client.sendRequest('POST', `${prefix}/bookings/${id}/cancel`, {
    reason: CANCELLATION_REASON,
  });
}

export async function countNotifications({ practitioner }: Practice, title: string) {
  const { items } = await practitioner.get('/notifications');
  return items.filter((notification) => notification.title === title).length;
}

export function closeJoinWindow({ server }: Practice, booking: any) {
  server.setTime(getJoinWindow(booking).closesAt);
}

/** Each function returns a client of a user who has no part in the default booking. */
export const OTHER_USERS = {
  'another practitioner': (server: TestServer) => createApprovedPractitioner(server),
  'another patient': async (server: TestServer) => {
    await server.platform.put('/platform/patients/patient-2', PATIENT);
    return createPatientClient(server, 'patient-2');
  },
};
