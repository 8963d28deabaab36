import type { MediaState } from '@loupe/domain/calls/signal';

import type { CallRoute } from '@/api/client';
import type { SocketClient } from '@/api/socket-client';
import type { CallMedia, CameraFacing, CaptureFailure } from '@/lib/call-media';

export type CallOptions = {
  bookingId: string;
  role: 'practitioner' | 'patient';
  callRoute: CallRoute;
  socket: SocketClient;
  media: CallMedia;
  /** Epoch milliseconds, for the elapsed time. */
  getNow: () => number;
};

/** The phases in which the camera is open, or is being opened. */
type ActiveStatus = {
  phase: 'starting' | 'connecting' | 'waiting' | 'connected' | 'reconnecting';
};

/** Why a call stopped without a hang-up. */
export type InterruptedStatus =
  | { phase: 'capture_failed'; failure: CaptureFailure }
  | { phase: 'dropped' }
  | { phase: 'refused'; message: string };

export type CallStatus = { phase: 'idle' } | ActiveStatus | InterruptedStatus;

export type CallState = {
  status: CallStatus;
  facing: CameraFacing;
  localMedia: MediaState;
  remoteMedia: MediaState;
  localStream: MediaStream | null;
  remoteStream: MediaStream | null;
  /** While connected, the current time minus this is the time together, summed over rejoins. */
  elapsedTimeOrigin: number;
};
