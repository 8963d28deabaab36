import type { IceServer } from '@loupe/domain/calls/schemas';
import type { ComponentType } from 'react';

export type CameraFacing = 'user' | 'environment';

/** An open camera and microphone. */
export type Capture = {
  /** Has one audio track and one video track. */
  stream: MediaStream;
  /** May replace the video track of `stream`. */
  switchCamera: (facing: CameraFacing) => Promise<void>;
  release: () => void;
};

export type StreamViewProps = { stream: MediaStream; isLocal?: boolean; isMirrored?: boolean };

/** The platform's WebRTC. Its objects follow the W3C interfaces on phones too. */
export type CallMedia = {
  /** Asks for permission, and rejects with a `CaptureError` if the cause of a failure is known. */
  openCapture: (facing: CameraFacing) => Promise<Capture>;
  createPeerConnection: (iceServers: IceServer[]) => RTCPeerConnection;
  /** Fills its parent. Remote video is never cropped, because its edges may show a lesion. */
  StreamView: ComponentType<StreamViewProps>;
};

export type CaptureFailure = 'permission_denied' | 'device_missing' | 'device_unavailable';

export class CaptureError extends Error {
  constructor(readonly failure: CaptureFailure) {
    super(`Media capture failed: ${failure}`);
  }
}

/** WebRTC scales down from this by itself when the connection is weak. */
export function getVideoConstraints(facing: CameraFacing) {
  return { facingMode: facing, width: 1280, height: 720, frameRate: 24 };
}
