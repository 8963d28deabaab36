import { MINUTE_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { createPatientClient, setUpPractice } from '../support/bookings';
import { createJoinableBooking, joinCall, joinCallTogether, setUpCall } from '../support/calls';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait';

const HALF_SLOT_MS = 10 * MINUTE_MS;

function getBooking(server, { id }) {
  return server.platform.get(`/platform/bookings/${id}`);
}

async function getStatus(server, booking) {
  return (await getBooking(server, booking)).status;
}

/** Starts a server on a copy of what `server` has committed, which is what a crash leaves. */
async function startAfterCrash(testContext, server) {
  const databasePath = path.join(server.config.filesDirectory, 'snapshot.db');
  server.getContext().db.runStatement('VACUUM INTO :databasePath', { databasePath });
  const recoveredServer = await startTestServer({
    databasePath,
    secretKey: server.config.secretKey,
  });
  testContext.after(() => recoveredServer.close());
  recoveredServer.setTime(server.getNow() + MINUTE_MS);
  return recoveredServer;
}

test('the first join starts the visit, and a token alone does not', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const booking = await createJoinableBooking({ server, practitioner });

  await practitioner.post(`/bookings/${booking.id}/call-token`);
  assert.equal(await getStatus(server, booking), 'accepted');
  await joinCall(server, practitioner, booking.id);
  assert.equal(await getStatus(server, booking), 'in_progress');
});

test('the patient is waiting only while alone in the call', async (t) => {
  const { server, booking, practitionerCall, patientCall } = await setUpCall(t);

  assert.equal((await getBooking(server, booking)).isPatientWaiting, false);
  await practitionerCall.leaveCall();
  assert.equal((await getBooking(server, booking)).isPatientWaiting, true);
  await patientCall.leaveCall();
  assert.equal((await getBooking(server, booking)).isPatientWaiting, false);
});

test('a no-show removes the waiting practitioner from the room', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const booking = await createJoinableBooking({ server, practitioner });
  const call = await joinCall(server, practitioner, booking.id);

  server.advanceTime(15 * MINUTE_MS);

  assert.equal((await call.readEvent('call.leave')).code, 'booking_no_show');
  assert.equal(await getStatus(server, booking), 'no_show');
});

test('the visit completes at exactly half the slot', async (t) => {
  const { server, booking } = await setUpCall(t);

  server.advanceTime(HALF_SLOT_MS - 1);
  assert.equal(await getStatus(server, booking), 'in_progress');
  server.advanceTime(1);
  assert.equal(await getStatus(server, booking), 'completed');
});

test('a call that continues and is rejoined after completion earns once', async (t) => {
  const { server, practitioner, booking, practitionerCall } = await setUpCall(t);
  server.advanceTime(HALF_SLOT_MS);
  await practitionerCall.leaveCall();

  await joinCall(server, practitioner, booking.id);
  server.advanceTime(HALF_SLOT_MS);

  assert.equal((await practitioner.get('/wallet')).pendingMinor, 68_000);
});

test('hanging up just after half the slot completes the visit without a sweep', async (t) => {
  const { server, booking, patientCall } = await setUpCall(t);

  server.advanceTimeWithoutSweep(HALF_SLOT_MS);
  await patientCall.leaveCall();

  assert.equal(await getStatus(server, booking), 'completed');
});

test('time together is summed over rejoins, without the gaps', async (t) => {
  const { server, practitioner, booking, practitionerCall, patientCall } = await setUpCall(t);
  server.advanceTime(6 * MINUTE_MS);
  await patientCall.leaveCall();
  server.advanceTime(5 * MINUTE_MS);
  await practitionerCall.leaveCall();
  server.advanceTime(5 * MINUTE_MS);

  await joinCallTogether({ server, practitioner }, booking);

  server.advanceTime(4 * MINUTE_MS - 1);
  assert.equal(await getStatus(server, booking), 'in_progress');
  server.advanceTime(1);
  assert.equal(await getStatus(server, booking), 'completed');
});

test('time does not count while a socket is open but unresponsive', async (t) => {
  const { server, booking } = await setUpCall(t);
  const patient = { role: 'patient', id: booking.patientId };
  const [{ socket }] = server.getContext().connections.listConnections(patient);
  const lostPing = t.mock.method(socket, 'ping', () => undefined);
  await waitUntil(() => lostPing.mock.callCount() >= 3);

  server.advanceTime(HALF_SLOT_MS);

  assert.equal(await getStatus(server, booking), 'in_progress');
});

test('a restart keeps the time together and does not count the downtime', async (t) => {
  const { server, practitioner, booking } = await setUpCall(t, { isPersistent: true });
  server.advanceTimeWithoutSweep(6 * MINUTE_MS);

  await server.stop();
  server.advanceTime(5 * MINUTE_MS);
  await server.restart();

  const { presence } = await joinCall(server, practitioner, booking.id);
  assert.equal(presence.timeTogetherMs, 6 * MINUTE_MS);
});

test('a crash keeps the time together up to the last sweep', async (t) => {
  const { server, booking } = await setUpCall(t);
  server.advanceTime(6 * MINUTE_MS);

  const recoveredServer = await startAfterCrash(t, server);

  const { presence } = await joinCall(
    recoveredServer,
    createPatientClient(recoveredServer),
    booking.id,
  );
  assert.equal(presence.timeTogetherMs, 6 * MINUTE_MS);
});

test('no patient is left waiting after a crash', async (t) => {
  const { server, booking, practitionerCall } = await setUpCall(t);
  await practitionerCall.leaveCall();
  const { revision } = await getBooking(server, booking);

  const recovered = await getBooking(await startAfterCrash(t, server), booking);

  assert.deepEqual([recovered.isPatientWaiting, recovered.revision], [false, revision + 1]);
});
