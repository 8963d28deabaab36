import { type CallSignal, findCandidate, findDescription } from '@loupe/domain/calls/signal';

type PeerSessionListeners = {
  onSignal: (signal: CallSignal) => void;
  onConnected: (remoteStream: MediaStream | null) => void;
  onDisconnected: () => void;
};

/** One peer connection, from its offer to its close. It is replaced, never renegotiated. */
export class PeerSession {
  private remoteStream: MediaStream | null = null;
  private lastOperation = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly connection: RTCPeerConnection,
    private readonly localStream: MediaStream,
    private readonly listeners: PeerSessionListeners,
  ) {
    for (const track of localStream.getTracks()) connection.addTrack(track, localStream);
    connection.ontrack = ({ streams }) => (this.remoteStream = streams[0] ?? null);
    connection.onconnectionstatechange = () => this.reportConnectionState();
    connection.onicecandidate = (event) => {
      if (!event.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      this.enqueueOperation(() =>
        this.sendSignal({ candidate: { candidate, sdpMid, sdpMLineIndex } }),
      );
    };
  }

  sendOffer(): void {
    this.enqueueOperation(() => this.sendDescription('offer'));
  }

  applySignal(signal: CallSignal): void {
    const description = findDescription(signal);
    const candidate = findCandidate(signal);
    this.enqueueOperation(async () => {
      if (description) await this.connection.setRemoteDescription(description);
      if (description?.type === 'offer') await this.sendDescription('answer');
      // One unusable candidate is not a failure, because another may connect.
      if (candidate) await this.connection.addIceCandidate(candidate).catch(() => undefined);
    });
  }

  /** Sends the local stream's current video track in place of the previous one. */
  updateVideoTrack(): void {
    this.enqueueOperation(async () => {
      const sender = this.connection.getSenders().find(({ track }) => track?.kind === 'video');
      await sender?.replaceTrack(this.localStream.getVideoTracks()[0] ?? null);
    });
  }

  /** No listener runs after this. */
  close(): void {
    this.isClosed = true;
    this.connection.close();
  }

  /** react-native-webrtc has no operations chain, so a candidate could overtake its description. */
  private enqueueOperation(operation: () => void | Promise<void>): void {
    this.lastOperation = this.lastOperation
      .then(() => (this.isClosed ? undefined : operation()))
      .catch(() => {
        if (!this.isClosed) this.listeners.onDisconnected();
      });
  }

  private async sendDescription(type: 'offer' | 'answer'): Promise<void> {
    await this.connection.setLocalDescription();
    this.sendSignal({ description: { type, sdp: this.connection.localDescription?.sdp ?? '' } });
  }

  private sendSignal(signal: CallSignal): void {
    if (!this.isClosed) this.listeners.onSignal(signal);
  }

  private reportConnectionState(): void {
    if (this.isClosed) return;
    const state = this.connection.connectionState;
    if (state === 'connected') this.listeners.onConnected(this.remoteStream);
    if (state === 'disconnected' || state === 'failed') this.listeners.onDisconnected();
  }
}
