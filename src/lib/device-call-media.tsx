import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  type MediaStream as NativeMediaStream,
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
  return {
    stream: stream as unknown as MediaStream,
    switchCamera: (newFacing) => videoTrack.applyConstraints(getVideoConstraints(newFacing)),
    release() {
      releaseStream(stream);
      InCallManager.stop();
    },
  };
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
