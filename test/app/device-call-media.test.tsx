// Runs the two libraries' own JavaScript. Only their native modules are replaced.
import { AppState, NativeModules, PermissionsAndroid, Platform } from 'react-native';

const webRtcModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: jest.fn(),
  getUserMedia: jest.fn(),
  mediaStreamTrackApplyConstraints: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
};
const inCallModule = { start: jest.fn(), stop: jest.fn() };
Object.assign(NativeModules, { WebRTCModule: webRtcModule, InCallManager: inCallModule });
const { deviceCallMedia } = jest.requireActual('@/lib/device-call-media');

function setUpDevice({ deniedPermission = 'none', trackKinds = ['audio', 'video'] } = {}) {
  jest.clearAllMocks();
  const isAllowed = (permission: string) => !permission.toLowerCase().includes(deniedPermission);
  webRtcModule.requestPermission.mockImplementation(async (name) => isAllowed(name));
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async (name) => (isAllowed(name) ? 'granted' : 'denied'));
  const tracks = trackKinds.map((kind) => ({ id: kind, kind, enabled: true, readyState: 'live' }));
  webRtcModule.getUserMedia.mockImplementation((_constraints, onSuccess) =>
    onSuccess('stream-1', tracks),
  );
}

test('one denied permission fails the capture', async () => {
  setUpDevice({ deniedPermission: 'camera' });

  await expect(deviceCallMedia.openCapture('user')).rejects.toThrow('permission_denied');
});

test('a phone with no camera fails the capture and frees the microphone', async () => {
  setUpDevice({ trackKinds: ['audio'] });

  await expect(deviceCallMedia.openCapture('user')).rejects.toThrow('device_missing');
  expect(webRtcModule.mediaStreamTrackRelease.mock.calls).toEqual([['audio']]);
});

test('switching camera applies the new facing to the same track', async () => {
  setUpDevice();
  const capture = await deviceCallMedia.openCapture('user');

  await capture.switchCamera('environment');

  expect(webRtcModule.mediaStreamTrackApplyConstraints.mock.calls).toMatchObject([
    ['video', { facingMode: 'environment' }],
  ]);
});

test('the audio session is in video mode until the capture is released', async () => {
  setUpDevice();

  const capture = await deviceCallMedia.openCapture('user');
  expect(inCallModule.start).toHaveBeenCalledWith('video', true, '');

  capture.release();
  expect(inCallModule.stop).toHaveBeenCalledTimes(1);
  expect(webRtcModule.mediaStreamTrackRelease.mock.calls).toEqual([['audio'], ['video']]);
});

if (Platform.OS === 'android') {
  const enterForeground = () => AppState.addEventListener.mock.lastCall[1]('active');

  test('a call starts although the Bluetooth permission is denied', async () => {
    setUpDevice({ deniedPermission: 'bluetooth' });

    await deviceCallMedia.openCapture('user');

    expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
    expect(inCallModule.start).toHaveBeenCalledTimes(1);
  });

  test('returning to the foreground restarts the camera', async () => {
    setUpDevice();
    await deviceCallMedia.openCapture('user');

    enterForeground();

    expect(webRtcModule.mediaStreamTrackSetEnabled.mock.calls).toEqual([
      [-1, 'video', false],
      [-1, 'video', true],
    ]);
  });

  test('returning to the foreground leaves a stopped camera off', async () => {
    setUpDevice();
    const [videoTrack] = (await deviceCallMedia.openCapture('user')).stream.getVideoTracks();
    videoTrack.enabled = false;

    enterForeground();

    expect(videoTrack.enabled).toBe(false);
  });
}
