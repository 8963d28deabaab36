import { useEffect, useRef } from 'react';

import {
  type CallMedia,
  type CameraFacing,
  type Capture,
  CaptureError,
  type CaptureFailure,
  getVideoConstraints,
  type StreamViewProps,
} from './call-media';

const FAILURES_BY_ERROR_NAME: Record<string, CaptureFailure> = {
  NotAllowedError: 'permission_denied',
  NotFoundError: 'device_missing',
};

async function openStream(constraints: MediaStreamConstraints): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia(constraints);
  } catch (error) {
    throw new CaptureError(FAILURES_BY_ERROR_NAME[(error as Error).name] ?? 'device_unavailable');
  }
}

async function openCapture(facing: CameraFacing): Promise<Capture> {
  const stream = await openStream({ audio: true, video: getVideoConstraints(facing) });
  let isReleased = false;

  function release(): void {
    isReleased = true;
    for (const track of stream.getTracks()) track.stop();
  }

  async function switchCamera(newFacing: CameraFacing): Promise<void> {
    // A browser binds a track to one camera, and a phone cannot open two cameras at once.
    for (const track of stream.getVideoTracks()) track.stop();
    const cameraStream = await openStream({ video: getVideoConstraints(newFacing) });
    for (const track of stream.getVideoTracks()) stream.removeTrack(track);
    for (const track of cameraStream.getVideoTracks()) stream.addTrack(track);
    if (isReleased) release();
  }

  return { stream, switchCamera, release };
}

function StreamView({ stream, isLocal, isMirrored }: StreamViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      autoPlay
      playsInline
      muted={isLocal}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: isLocal ? 'cover' : 'contain',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export const deviceCallMedia: CallMedia = {
  openCapture,
  createPeerConnection: (iceServers) => new RTCPeerConnection({ iceServers }),
  StreamView,
};
