import { screen, waitFor } from '@testing-library/react-native';

import { CaptureError } from '@/lib/call-media';

import { createLoopbackMedia } from './loopback-media';
import { backend, pressControl, renderSignedInApp, router, startPractice } from './render-app';
import { createSocketEmitter } from './socket-emitter';

/** Opens a booking, and joins its call with the patient already present. */
async function renderConnectedCall() {
  const practice = await startPractice();
  const booking = await backend.createJoinableBooking(practice);
  // The emitter bypasses the server, which must still know that the two have met.
  await backend.joinCallTogether(practice, booking);
  const emitter = createSocketEmitter({ bookingId: booking.id, getNow: practice.server.getNow });
  const callMedia = createLoopbackMedia();
  await renderSignedInApp(practice, { openSocket: emitter.openSocket, callMedia });
  await screen.findByRole('tab', { name: 'Home' });
  router.navigate(`/bookings/${booking.id}`);
  await screen.findByRole('button', { name: 'Back' });
  await pressControl('button', /join call/i);
  await screen.findByRole('img', { name: "Patient's video" });
  return { emitter, capture: callMedia.captures[0] };
}

test('Mute disables the audio track', async () => {
  const { capture } = await renderConnectedCall();

  await pressControl('button', 'Mute');

  expect(capture.stream.getAudioTracks()).toMatchObject([{ enabled: false }]);
});

test('hanging up frees the camera and leads to the prescription', async () => {
  const { capture } = await renderConnectedCall();

  await pressControl('button', 'Hang up');

  expect(await screen.findByLabelText('Diagnosis')).toBeOnTheScreen();
  expect(capture.isReleased).toBe(true);
});

test("the patient's mute and stopped camera are shown", async () => {
  const { emitter } = await renderConnectedCall();

  emitter.emitEvent('call.signal', { media: { isMuted: true, isCameraOn: false } });

  expect(await screen.findByText('Meera is muted')).toBeOnTheScreen();
  expect(screen.getByText("Meera's camera is off")).toBeOnTheScreen();
});

test('a practitioner in the chat is told when the patient rejoins', async () => {
  const { emitter } = await renderConnectedCall();
  emitter.setPatientPresent(false);
  await screen.findByText('Meera left the call');
  await pressControl('button', 'Send a message');
  await screen.findByRole('button', { name: 'Return to call' });

  emitter.setPatientPresent(true);

  expect(await screen.findByText("You're in the call with Meera")).toBeOnTheScreen();
});

test('going back ends the call once that is confirmed', async () => {
  const { capture } = await renderConnectedCall();

  router.back();
  await pressControl('button', 'Leave call');

  await waitFor(() => expect(capture.isReleased).toBe(true));
});

test('a link that would close the call from another screen can be declined', async () => {
  const { capture } = await renderConnectedCall();
  await pressControl('button', 'Chat');
  await screen.findByRole('button', { name: 'Return to call' });

  router.dismissTo('/');
  await pressControl('button', 'Stay');

  expect(screen.getByRole('img', { name: "Patient's video" })).toBeOnTheScreen();
  expect(capture.isReleased).toBe(false);
});

test('a denied permission links to the system settings', async () => {
  const openSettings = jest
    .spyOn(jest.requireMock('expo-linking'), 'openSettings')
    .mockResolvedValue();
  const practice = await startPractice();
  await backend.createJoinableBooking(practice);
  const openCapture = () => Promise.reject(new CaptureError('permission_denied'));
  await renderSignedInApp(practice, { callMedia: { ...createLoopbackMedia(), openCapture } });

  await pressControl('button', /join call/i);
  await pressControl('button', 'Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
