import { HOUR_MS, SECOND_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRequestedBooking, setUpPractice } from '../support/bookings';
import { setUpChat } from '../support/chat';
import { signIn } from '../support/practitioners';
import { connectSocket, openSocket } from '../support/socket';
import { setUpServer } from '../support/test-server';

test("ready carries the server's time at the practitioner's offset", async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const socket = await openSocket(server);

  socket.sendEvent('auth', { token: await practitioner.getToken() });

  assert.deepEqual(await socket.readEvent('ready'), { now: '2027-01-11T09:00:00.000+05:30' });
});

const INVALID_FIRST_FRAMES = ['{"event":"auth","data":{"token":"x"}}', '{"event":"ping"}', 'hello'];

for (const frame of INVALID_FIRST_FRAMES) {
  test(`the first frame ${frame} closes the socket`, async (t) => {
    const socket = await openSocket(await setUpServer(t));

    socket.sendText(frame);

    assert.equal(await socket.waitForClose(), 4401);
  });
}

test('an unknown event gets an error that carries its clientId', async (t) => {
  const server = await setUpServer(t);
  const socket = await connectSocket(server, await signIn(server));

  socket.sendEvent('constructor', { clientId: 'c1' });

  const { code, clientId } = await socket.readEvent('error');
  assert.deepEqual([code, clientId], ['invalid_input', 'c1']);
});

test('a socket outlives the access token that opened it', async (t) => {
  const practice = await setUpPractice(t);
  const socket = await connectSocket(practice.server, practice.practitioner);
  practice.server.advanceTime(HOUR_MS);

  const { id } = await createRequestedBooking(practice);

  assert.equal((await socket.readEvent('booking.updated')).id, id);
});

test("a practitioner receives none of another's events", async (t) => {
  const practice = await setUpPractice(t);
  const socket = await connectSocket(practice.server, await signIn(practice.server));

  await createRequestedBooking(practice);

  assert.deepEqual(await socket.readPendingFrames(), []);
});

/** Starts a new rate-limit window, so that the `auth` frame does not count. */
function sendPings(server, { socket }, pingCount: number) {
  server.advanceTime(10 * SECOND_MS);
  for (let count = 0; count < pingCount; count += 1) socket.sendEvent('ping', {});
}

test("a socket's 1,001st frame in 10 seconds is refused", async (t) => {
  const { server, patient } = await setUpChat(t);
  sendPings(server, patient, 999);

  const lastAllowed = await patient.postMessage({ text: 'Frame 1,000' });
  const firstRefused = await patient.postMessage({ text: 'Frame 1,001' });

  assert.equal(firstRefused.data.code, 'too_many_frames');
  assert.deepEqual(await patient.listMessages(), [lastAllowed.data]);
});

test('a rate-limited socket can send again 10 seconds later', async (t) => {
  const { server, patient } = await setUpChat(t);
  sendPings(server, patient, 1000);
  assert.equal((await patient.postMessage({ text: 'Hello' })).event, 'error');

  server.advanceTime(10 * SECOND_MS);

  assert.equal((await patient.postMessage({ text: 'Hello' })).event, 'message.new');
});

test("one socket's rate limit does not affect another", async (t) => {
  const { server, practitioner, patient } = await setUpChat(t);
  sendPings(server, patient, 1000);
  assert.equal((await patient.postMessage({ text: 'Hello' })).event, 'error');

  assert.equal((await practitioner.postMessage({ text: 'Hello' })).event, 'message.new');
});
