import { screen } from '@testing-library/react-native';

import { CaptureError } from '@/lib/call-media';

import { createLoopbackMedia } from './loopback-media';
import { backend, pressControl, renderSignedInApp, startPractice } from './render-app';
import { createSocketEmitter } from './socket-emitter';

test('a practitioner joins from Home, mutes, hangs up and reaches the prescription', async () => {
  const practice = await startPractice();
  const booking = await backend.createJoinableBooking(practice);
  // The emitter bypasses the server, which must still know that the two have met.
  await backend.joinCallTogether(practice, booking);
  const { openSocket } = createSocketEmitter({
    bookingId: booking.id,
    getNow: practice.server.getNow,
  });
  const callMedia = createLoopbackMedia();
  await renderSignedInApp(practice, { openSocket, callMedia });

  await pressControl('button', /join call/i);
  await screen.findByRole('img', { name: "Patient's video" });
  await pressControl('button', 'Mute');
  const [capture] = callMedia.captures;
  expect(capture.stream.getAudioTracks()).toMatchObject([{ enabled: false }]);
  await pressControl('button', 'Hang up');

  expect(await screen.findByLabelText('Diagnosis')).toBeOnTheScreen();
  expect(capture.isReleased).toBe(true);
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
