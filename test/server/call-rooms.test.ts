import { MINUTE_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAcceptedBooking } from '../support/bookings';
import { joinCall, setUpCall } from '../support/calls';

const OFFER = { description: { type: 'offer', sdp: 'v=0' } };
const MUTED = { media: { isMuted: true, isCameraOn: true } };

test('signals are relayed in both directions', async (t) => {
  const { practitionerCall, patientCall } = await setUpCall(t);
  const { negotiationId } = patientCall.presence;

  practitionerCall.sendEvent('call.signal', { ...OFFER, negotiationId });
  patientCall.sendEvent('call.signal', MUTED);

  assert.deepEqual(await patientCall.readEvent('call.signal'), { ...OFFER, negotiationId });
  assert.deepEqual(await practitionerCall.readEvent('call.signal'), { ...MUTED, negotiationId });
});

const OTHER_SIGNAL_SHAPES = {
  'a bare description': { type: 'answer', sdp: 'v=0' },
  'a bare candidate': { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 },
  'the end of the candidates': { candidate: null },
  "a client's own envelope": { signal: { kind: 'answer', payload: { sdp: 'v=0' } } },
};

for (const [name, signal] of Object.entries(OTHER_SIGNAL_SHAPES)) {
  test(`${name} is relayed unchanged`, async (t) => {
    const { practitionerCall, patientCall } = await setUpCall(t);
    const { negotiationId } = patientCall.presence;

    patientCall.sendEvent('call.signal', signal);

    assert.deepEqual(await practitionerCall.readEvent('call.signal'), { ...signal, negotiationId });
  });
}

test("a signal never carries the sender's room token", async (t) => {
  const { practitionerCall, patientCall } = await setUpCall(t);

  patientCall.sendEvent('call.signal', { ...MUTED, token: patientCall.token });

  assert.equal((await practitionerCall.readEvent('call.signal')).token, undefined);
});

test('a signal nested 20,000 levels deep is refused', async (t) => {
  const { patientCall } = await setUpCall(t);
  const nestedJson = '['.repeat(20_000) + ']'.repeat(20_000);

  patientCall.sendText(`{"event": "call.signal", "data": {"extra": ${nestedJson}}}`);

  assert.equal((await patientCall.readEvent('error')).code, 'invalid_input');
});

test('call.leave needs no data', async (t) => {
  const { practitionerCall, patientCall } = await setUpCall(t);

  patientCall.sendText('{"event": "call.leave"}');

  assert.equal((await practitionerCall.readEvent('call.peer')).isPresent, false);
});

test('a signal of an earlier negotiation is dropped', async (t) => {
  const { practitionerCall, patientCall } = await setUpCall(t);
  const staleNegotiationId = patientCall.presence.negotiationId;
  patientCall.sendEvent('call.join', { token: patientCall.token });
  const { negotiationId } = await practitionerCall.readEvent('call.peer');

  practitionerCall.sendEvent('call.signal', { ...OFFER, negotiationId: staleNegotiationId });
  practitionerCall.sendEvent('call.signal', { ...MUTED, negotiationId });

  assert.deepEqual(await patientCall.readEvent('call.signal'), { ...MUTED, negotiationId });
});

test('a malformed signal is refused', async (t) => {
  const { patientCall } = await setUpCall(t);

  patientCall.sendEvent('call.signal', { description: { type: 'offer', sdp: 7 } });

  assert.equal((await patientCall.readEvent('error')).code, 'invalid_input');
});

test('a closed socket leaves the room', async (t) => {
  const { practitionerCall, patientCall } = await setUpCall(t);

  patientCall.close();

  assert.equal((await practitionerCall.readEvent('call.peer')).isPresent, false);
});

test('a second device replaces the first, so one practitioner is in the room', async (t) => {
  const { server, practitioner, booking, practitionerCall, patientCall } = await setUpCall(t);

  const secondCall = await joinCall(server, practitioner, booking.id);
  assert.equal((await practitionerCall.readEvent('call.leave')).code, 'call_replaced');
  await practitionerCall.leaveCall();

  patientCall.sendEvent('call.signal', MUTED);
  assert.deepEqual((await secondCall.readEvent('call.signal')).media, MUTED.media);
});

test("joining the next patient's call leaves the current one", async (t) => {
  const { server, practitioner, practitionerCall, patientCall } = await setUpCall(t);
  const nextBooking = await createAcceptedBooking(
    { server, practitioner },
    { patientId: 'patient-2' },
  );
  server.setTime(nextBooking.slot.start);

  const { token } = await practitioner.post(`/bookings/${nextBooking.id}/call-token`);
  practitionerCall.sendEvent('call.join', { token });

  assert.equal((await patientCall.readEvent('call.peer')).isPresent, false);
  assert.equal((await practitionerCall.readEvent('call.peer')).bookingId, nextBooking.id);
});

test('cancelling the booking closes the room for both', async (t) => {
  const { server, booking, practitionerCall, patientCall } = await setUpCall(t);

  await server.office.post(`/office/bookings/${booking.id}/cancel`, { reason: 'Duplicate' });
  server.advanceTime(1);

  for (const call of [practitionerCall, patientCall]) {
    assert.equal((await call.readEvent('call.leave')).code, 'booking_cancelled');
    call.sendEvent('call.signal', OFFER);
    assert.equal((await call.readEvent('error')).code, 'not_found');
  }
});

test('a call outlasts the access token, completion and the join window', async (t) => {
  const { server, practitionerCall, patientCall } = await setUpCall(t);

  server.advanceTime(60 * MINUTE_MS);
  practitionerCall.sendEvent('call.signal', MUTED);

  assert.deepEqual((await patientCall.readEvent('call.signal')).media, MUTED.media);
});

test('someone who is alone after the join window is removed', async (t) => {
  const { server, practitionerCall, patientCall } = await setUpCall(t);
  await patientCall.leaveCall();

  server.advanceTime(35 * MINUTE_MS);

  assert.equal((await practitionerCall.readEvent('call.leave')).code, 'call_closed');
});
