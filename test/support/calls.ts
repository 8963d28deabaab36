import type { TestContext } from 'node:test';

import type { ApiClient } from './api-client';
import {
  createAcceptedBooking,
  createPatientClient,
  type Practice,
  setUpPractice,
} from './bookings';
import { connectSocket } from './socket';
import type { TestServer, TestServerOptions } from './test-server';

/** An accepted booking, with the clock moved to the start of its slot. */
export async function createJoinableBooking(practice: Practice, options?: object) {
  const booking = await createAcceptedBooking(practice, options);
  practice.server.setTime(booking.slot.start);
  return booking;
}

/** Joins on a new socket as the user of `client`. `presence` is the server's first `call.peer`. */
export async function joinCall(server: TestServer, client: ApiClient, bookingId: string) {
  const { token } = await client.post(`/bookings/${bookingId}/call-token`);
  const socket = await connectSocket(server, client);
  socket.sendEvent('call.join', { token });
  const presence = await socket.readEvent('call.peer');

  /** Resolves once the server has recorded the departure. */
  async function leaveCall() {
    socket.sendEvent('call.leave', {});
    // A signal from outside the room is refused, and frames are handled in order.
    socket.sendEvent('call.signal', {});
    await socket.readEvent('error');
  }

  return { ...socket, token, presence, leaveCall };
}

/** The practitioner joins, and then the patient. */
export async function joinCallTogether({ server, practitioner }: Practice, booking: any) {
  const practitionerCall = await joinCall(server, practitioner, booking.id);
  const patient = createPatientClient(server, booking.patientId);
  const patientCall = await joinCall(server, patient, booking.id);
  await practitionerCall.readEvent('call.peer');
  return { practitionerCall, patientCall };
}

/** A practice whose practitioner and patient are both in a call, at the start of a 20-minute slot. */
export async function setUpCall(testContext: TestContext, options?: TestServerOptions) {
  const practice = await setUpPractice(testContext, options);
  const booking = await createJoinableBooking(practice);
  return { ...practice, booking, ...(await joinCallTogether(practice, booking)) };
}
