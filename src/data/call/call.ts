import { CALL_REPLACED } from '@loupe/domain/calls/rules';
import { DEFAULT_MEDIA_STATE, type MediaState } from '@loupe/domain/calls/signal';
import { createStore } from 'zustand';

import type { SocketClient } from '@/api/socket-client';
import { type Capture, CaptureError } from '@/lib/call-media';

import { RoomClient } from './room-client';
import type { CallOptions, CallState, CallStatus } from './types';

const INITIAL_STATE: CallState = {
  status: { phase: 'idle' },
  facing: 'user',
  localMedia: DEFAULT_MEDIA_STATE,
  remoteMedia: DEFAULT_MEDIA_STATE,
  localStream: null,
  remoteStream: null,
  elapsedTimeOrigin: 0,
};

/** A socket carries one call, but a notification can open a second call screen over the first. */
const activeCalls = new WeakMap<SocketClient, Call>();

/** One person's side of a booking's call. Mute and camera choices last across rejoins. */
export class Call {
  readonly store = createStore(() => INITIAL_STATE);
  private capture: Capture | undefined;
  private roomClient: RoomClient | undefined;
  private joinController: AbortController | undefined;
  private isSwitchingCamera = false;

  constructor(private readonly options: CallOptions) {}

  /** Opens the camera and microphone first, so a denied permission never counts as attendance. */
  async join(): Promise<void> {
    const { socket, media } = this.options;
    activeCalls.get(socket)?.stop({ phase: 'refused', message: CALL_REPLACED.message });
    activeCalls.set(socket, this);
    this.joinController = new AbortController();
    const { signal } = this.joinController;
    this.store.setState({ status: { phase: 'starting' } });
    try {
      const capture = await media.openCapture(this.store.getState().facing);
      if (signal.aborted) capture.release();
      else this.enterRoom(capture);
    } catch (error) {
      const failure = error instanceof CaptureError ? error.failure : 'device_unavailable';
      if (!signal.aborted) this.stop({ phase: 'capture_failed', failure });
    }
  }

  hangUp(): void {
    this.stop({ phase: 'idle' });
  }

  setLocalMedia(changes: Partial<MediaState>): void {
    this.store.setState(({ localMedia }) => ({ localMedia: { ...localMedia, ...changes } }));
    this.applyLocalMedia();
    this.roomClient?.sendMediaState();
  }

  /** Rejects if the other camera cannot be opened. */
  async switchCamera(): Promise<void> {
    if (!this.capture || this.isSwitchingCamera) return;
    const facing = this.store.getState().facing === 'user' ? 'environment' : 'user';
    this.isSwitchingCamera = true;
    await this.capture.switchCamera(facing).finally(() => (this.isSwitchingCamera = false));
    this.store.setState({ facing });
    this.applyLocalMedia();
    this.roomClient?.updateVideoTrack();
  }

  private enterRoom(capture: Capture): void {
    const { stream } = capture;
    this.capture = capture;
    this.applyLocalMedia();
    this.store.setState({ localStream: stream });
    this.roomClient = new RoomClient(this.options, this.store, stream, (status) =>
      this.stop(status),
    );
  }

  private applyLocalMedia(): void {
    const { isMuted, isCameraOn } = this.store.getState().localMedia;
    for (const track of this.capture?.stream.getTracks() ?? []) {
      track.enabled = track.kind === 'audio' ? !isMuted : isCameraOn;
    }
  }

  private stop(status: CallStatus): void {
    const { socket } = this.options;
    if (activeCalls.get(socket) === this) activeCalls.delete(socket);
    this.joinController?.abort();
    this.roomClient?.close();
    this.capture?.release();
    this.roomClient = undefined;
    this.capture = undefined;
    this.store.setState({ status, localStream: null });
  }
}
