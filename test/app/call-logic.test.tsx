import { SECOND_MS } from '@loupe/domain/time/durations';
import { onlineManager } from '@tanstack/react-query';

import { RequestError } from '@/api/errors';
import { SocketClient } from '@/api/socket-client';
import { Call } from '@/data/call/call';

import { createLoopbackMedia } from './loopback-media';
import { createSocketEmitter, issueFixedToken } from './socket-emitter';

const BOOKING_ID = 'booking-1';

let emitter;
let socket;
let media;
let callRoute;

beforeEach(async () => {
  jest.useFakeTimers();
  emitter = createSocketEmitter({ bookingId: BOOKING_ID });
  socket = new SocketClient('', emitter.openSocket, { getAccessToken: () => 'access-token' });
  media = createLoopbackMedia();
  callRoute = jest.fn(issueFixedToken);
  socket.connect();
  await advanceSeconds(0);
});

afterEach(() => {
  jest.clearAllTimers();
  onlineManager.setOnline(true);
});

function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * SECOND_MS);
}

function createCall() {
  return new Call({
    bookingId: BOOKING_ID,
    role: 'practitioner',
    callRoute,
    socket,
    media,
    getNow: Date.now,
  });
}

async function startCall() {
  const call = createCall();
  await call.join();
  await advanceSeconds(0);
  return call;
}

function getPhase(call: Call) {
  return call.store.getState().status.phase;
}

test('a healthy call joins once, with the issued token', async () => {
  const call = await startCall();

  await advanceSeconds(600);

  expect(getPhase(call)).toBe('connected');
  expect(emitter.listSentEvents('call.join')).toMatchObject([{ token: 'fixed-token' }]);
});

test('hanging up during the permission prompt frees the camera and joins nothing', async () => {
  const call = createCall();

  void call.join();
  call.hangUp();
  await advanceSeconds(60);

  expect(media.captures).toMatchObject([{ isReleased: true }]);
  expect(emitter.listSentEvents('call.join')).toEqual([]);
});

test('a token request that gets no reply is repeated', async () => {
  callRoute.mockRejectedValueOnce(new RequestError());
  const call = await startCall();

  await advanceSeconds(2);

  expect(getPhase(call)).toBe('connected');
});

test("a refused token request stops the call with the server's message", async () => {
  callRoute.mockRejectedValue(new RequestError(409, { code: 'call_closed', message: 'Closed.' }));

  const call = await startCall();

  expect(call.store.getState().status).toEqual({ phase: 'refused', message: 'Closed.' });
});

test("a connection that returns after 27 seconds is used, despite the socket's backoff", async () => {
  const call = await startCall();
  emitter.setReachable(false);
  await advanceSeconds(27);

  emitter.setReachable(true);
  await advanceSeconds(60);

  expect(getPhase(call)).toBe('connected');
});

test('each drop gets its own 30 seconds', async () => {
  const call = await startCall();
  emitter.setReachable(false);
  await advanceSeconds(10);
  emitter.setReachable(true);
  await advanceSeconds(5);

  emitter.setReachable(false);

  await advanceSeconds(29);
  expect(getPhase(call)).toBe('reconnecting');
  await advanceSeconds(1);
  expect(getPhase(call)).toBe('dropped');
});

test('media that fails while the socket stays open is rebuilt', async () => {
  await startCall();

  media.peerConnections[0].setConnectionState('failed');
  await advanceSeconds(2);

  const states = media.peerConnections.map(({ connectionState }) => connectionState);
  expect(states).toEqual(['closed', 'connected']);
});

test('Rejoin keeps the mute and the chosen camera', async () => {
  const call = await startCall();
  call.setLocalMedia({ isMuted: true });
  await call.switchCamera();
  emitter.setReachable(false);
  await advanceSeconds(35);

  await call.join();

  const { facing, stream } = media.captures[1];
  expect([facing, stream.getAudioTracks()[0].enabled]).toEqual(['environment', false]);
});

test('a patient who left with the camera off is visible after rejoining', async () => {
  const call = await startCall();
  emitter.emitEvent('call.signal', { media: { isMuted: true, isCameraOn: false } });

  emitter.setPatientPresent(false);
  emitter.setPatientPresent(true);

  expect(call.store.getState().remoteMedia).toEqual({ isMuted: false, isCameraOn: true });
});

test('going offline is a drop, before the socket has noticed', async () => {
  const call = await startCall();

  onlineManager.setOnline(false);

  expect(getPhase(call)).toBe('reconnecting');
});

test('a second call on the same socket stops the first and frees its camera', async () => {
  const calls = [await startCall(), await startCall()];

  expect(calls.map(getPhase)).toEqual(['refused', 'connected']);
  expect(media.captures).toMatchObject([{ isReleased: true }, { isReleased: false }]);
});
