import { AppState, PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  type MediaStream as NativeMediaStream,
  type MediaStreamTrack as NativeMediaStreamTrack,
  permissions,
  RTCPeerConnection as NativePeerConnection,
  RTCView,
} from 'react-native-webrtc';

import {
  type CallMedia,
  type CameraFacing,
  type Capture,
  CaptureError,
  getVideoConstraints,
  type StreamViewProps,
} from './call-media';

async function openCapture(facing: CameraFacing): Promise<Capture> {
  // `getUserMedia` omits the track for a denied permission and for a missing device alike.
  for (const name of ['camera', 'microphone']) {
    if (!(await permissions.request({ name }))) throw new CaptureError('permission_denied');
  }
  // Without it, Android 12 and later ignore a Bluetooth headset. A denial does not stop the call.
  if (Platform.OS === 'android') {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
  const stream = await mediaDevices.getUserMedia({
    audio: true,
    video: getVideoConstraints(facing),
  });
  const [videoTrack] = stream.getVideoTracks();
  if (!videoTrack || stream.getAudioTracks().length === 0) {
    releaseStream(stream);
    throw new CaptureError('device_missing');
  }

  // Video mode routes audio to the loudspeaker or a headset, and keeps the screen on.
  InCallManager.start({ media: 'video' });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (Platform.OS === 'android' && state === 'active') restartCamera(videoTrack);
  });
  return {
    stream: stream as unknown as MediaStream,
    switchCamera: (newFacing) => videoTrack.applyConstraints(getVideoConstraints(newFacing)),
    release() {
      appStateSubscription.remove();
      releaseStream(stream);
      InCallManager.stop();
    },
  };
}

/** Android disconnects a background app's camera, and react-native-webrtc does not reopen it. */
function restartCamera(videoTrack: NativeMediaStreamTrack): void {
  if (!videoTrack.enabled) return;
  videoTrack.enabled = false;
  videoTrack.enabled = true;
}

/** `stop` only disables a track. `release` frees the device. */
function releaseStream(stream: NativeMediaStream): void {
  for (const track of stream.getTracks()) track.stop();
  stream.release();
}

function StreamView({ stream, isLocal, isMirrored }: StreamViewProps) {
  return (
    <RTCView
      streamURL={(stream as unknown as NativeMediaStream).toURL()}
      objectFit={isLocal ? 'cover' : 'contain'}
      mirror={isMirrored}
      // Android stacks video surfaces by `zOrder`, not by their order in the view tree.
      zOrder={isLocal ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCallMedia: CallMedia = {
  openCapture,
  createPeerConnection: (iceServers) =>
    new NativePeerConnection({ iceServers }) as unknown as RTCPeerConnection,
  StreamView,
};
