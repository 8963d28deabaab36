import { MINUTE_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { createAcceptedBooking, createRequestedBooking, setUpPractice } from '../support/bookings';
import { createJoinableBooking, joinCallTogether } from '../support/calls';
import { connectSocket } from '../support/socket';
import { OTHER_USERS } from './booking-steps';

const TURN = { urls: ['turn:127.0.0.1:3478'], secret: 'turn-secret' };
const OFFER = { description: { type: 'offer', sdp: 'v=0' } };

function requestToken(client, booking) {
  return client.sendRequest('POST', `/bookings/${booking.id}/call-token`);
}

test('a token is issued from 10 minutes before the slot', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createAcceptedBooking(practice);

  practice.server.setTime(Date.parse(booking.slot.start) - 10 * MINUTE_MS - 1);
  assertRefusal(await requestToken(practice.practitioner, booking), 409, 'call_not_open');
  practice.server.advanceTime(1);
  assert.equal((await requestToken(practice.practitioner, booking)).status, 200);
});

test('a token is issued until 15 minutes after the slot', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createJoinableBooking(practice);
  await practice.practitioner.post(`/bookings/${booking.id}/complete`);

  practice.server.setTime(Date.parse(booking.slot.end) + 15 * MINUTE_MS - 1);
  assert.equal((await requestToken(practice.practitioner, booking)).status, 200);
  practice.server.advanceTime(1);
  assertRefusal(await requestToken(practice.practitioner, booking), 409, 'call_closed');
});

test('a request that is not accepted has no call', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createRequestedBooking(practice);
  practice.server.setTime(Date.parse(booking.slot.start) - MINUTE_MS);

  assertRefusal(await requestToken(practice.practitioner, booking), 409, 'booking_requested');
});

test('a token stops working when its booking is cancelled', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const booking = await createJoinableBooking({ server, practitioner });
  const { token } = await practitioner.post(`/bookings/${booking.id}/call-token`);
  await server.platform.post(`/platform/bookings/${booking.id}/cancel`, { reason: 'Travelling' });

  const socket = await connectSocket(server, practitioner);
  socket.sendEvent('call.join', { token, clientId: 'join-1' });

  const { code, clientId } = await socket.readEvent('error');
  assert.deepEqual({ code, clientId }, { code: 'booking_cancelled', clientId: 'join-1' });
});

test('TURN credentials are signed for coturn and expire a minute after the window', async (t) => {
  const practice = await setUpPractice(t, { turn: TURN });
  const booking = await createJoinableBooking(practice);

  const { iceServers } = await practice.practitioner.post(`/bookings/${booking.id}/call-token`);

  const [{ username }] = iceServers;
  const credential = createHmac('sha1', TURN.secret).update(username).digest('base64');
  assert.deepEqual(iceServers, [{ urls: TURN.urls, username, credential }]);
  const expiresAt = Number(username.split(':')[0]) * 1000;
  assert.equal(expiresAt, Date.parse(booking.slot.end) + 16 * MINUTE_MS);
});

for (const [name, createClient] of Object.entries(OTHER_USERS)) {
  test(`${name} cannot join with a participant's token`, async (t) => {
    const practice = await setUpPractice(t);
    const calls = await joinCallTogether(practice, await createJoinableBooking(practice));
    const socket = await connectSocket(practice.server, await createClient(practice.server));

    for (const { token } of Object.values(calls)) {
      socket.sendEvent('call.join', { token });
      assert.equal((await socket.readEvent('error')).code, 'not_found');
    }
  });

  test(`${name} can neither send nor read signals`, async (t) => {
    const practice = await setUpPractice(t);
    const booking = await createJoinableBooking(practice);
    const socket = await connectSocket(practice.server, await createClient(practice.server));
    const { practitionerCall, patientCall } = await joinCallTogether(practice, booking);
    practitionerCall.sendEvent('call.signal', OFFER);
    const { negotiationId } = await patientCall.readEvent('call.signal');

    socket.sendEvent('call.signal', { ...OFFER, negotiationId });

    assert.equal((await socket.readEvent('error')).code, 'not_found');
    assert.deepEqual(socket.unreadFrames, []);
  });
}
