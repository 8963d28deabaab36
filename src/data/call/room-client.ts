import type { PeerPresence } from '@loupe/domain/calls/events';
import { callRoutes } from '@loupe/domain/calls/routes';
import type { IceServer } from '@loupe/domain/calls/schemas';
import { type CallSignal, DEFAULT_MEDIA_STATE } from '@loupe/domain/calls/signal';
import { SECOND_MS } from '@loupe/domain/time/durations';
import { onlineManager } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { getErrorMessage, isTransientError } from '@/api/errors';

import { PeerSession } from './peer-session';
import type { CallOptions, CallState, InterruptedStatus } from './types';

export const RECONNECT_TIMEOUT_SECONDS = 30;
const NEGOTIATION_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_DELAY_MS = 2 * SECOND_MS;

/** Stays in a booking's room and connected to the other participant, retrying after a drop. */
export class RoomClient {
  private peerSession: PeerSession | undefined;
  /** Null while alone, and while the socket is out of the room. */
  private negotiationId: string | null = null;
  private iceServers: IceServer[] = [];
  private joinTimer: ReturnType<typeof setTimeout> | undefined;
  private dropTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly clientId: string;
  private readonly listenerRemovers: (() => void)[];

  constructor(
    private readonly options: CallOptions,
    private readonly store: StoreApi<CallState>,
    private readonly localStream: MediaStream,
    private readonly onInterrupted: (status: InterruptedStatus) => void,
  ) {
    const { socket } = options;
    this.clientId = `call:${options.bookingId}`;
    this.listenerRemovers = [
      onlineManager.subscribe((isOnline) => {
        if (!isOnline) this.handleDrop();
      }),
      socket.addListener('ready', () => void this.joinRoom()),
      socket.addListener('disconnected', () => {
        this.negotiationId = null;
        this.handleDrop();
      }),
      socket.addListener('call.peer', (presence) => this.handlePresence(presence)),
      socket.addListener('call.signal', (signal) => this.handleSignal(signal)),
      socket.addListener('call.leave', ({ bookingId, message }) => {
        if (bookingId === options.bookingId) onInterrupted({ phase: 'refused', message });
      }),
      socket.addListener('error', ({ clientId, message }) => {
        if (clientId === this.clientId) onInterrupted({ phase: 'refused', message });
      }),
    ];
    this.enterPendingPhase('connecting');
    void this.joinRoom();
  }

  sendMediaState(): void {
    this.sendSignal({ media: this.store.getState().localMedia });
  }

  updateVideoTrack(): void {
    this.peerSession?.updateVideoTrack();
  }

  close(): void {
    this.clearTimers();
    for (const removeListener of this.listenerRemovers) removeListener();
    this.closePeerSession();
    this.options.socket.sendEvent('call.leave', {});
  }

  private async joinRoom(): Promise<void> {
    const { socket, callRoute, bookingId } = this.options;
    // Skips the socket's backoff. Its `ready` or `disconnected` event continues from here.
    if (!socket.isReady) return socket.connect();
    this.scheduleJoin(NEGOTIATION_TIMEOUT_MS);
    try {
      const access = await callRoute(callRoutes.issueToken, { params: { id: bookingId } });
      if (!this.isPending()) return;
      this.iceServers = access.iceServers;
      socket.sendEvent('call.join', { token: access.token, clientId: this.clientId });
    } catch (error) {
      if (!this.isPending()) return;
      if (isTransientError(error)) this.scheduleJoin(RETRY_DELAY_MS);
      else this.onInterrupted({ phase: 'refused', message: getErrorMessage(error) });
    }
  }

  private handlePresence({ bookingId, isPresent, negotiationId, timeTogetherMs }: PeerPresence) {
    if (bookingId !== this.options.bookingId) return;
    this.closePeerSession();
    this.negotiationId = negotiationId;
    this.store.setState({ elapsedTimeOrigin: this.options.getNow() - timeTogetherMs });
    if (isPresent) this.openPeerSession();
    else this.enterStablePhase('waiting');
  }

  private openPeerSession(): void {
    const { media, socket, role } = this.options;
    this.enterPendingPhase('connecting');
    this.scheduleJoin(NEGOTIATION_TIMEOUT_MS);
    const connection = media.createPeerConnection(this.iceServers);
    this.peerSession = new PeerSession(connection, this.localStream, {
      onSignal: (signal) => this.sendSignal(signal),
      onConnected: (remoteStream) => {
        this.store.setState({ remoteStream });
        if (this.negotiationId) this.enterStablePhase('connected');
      },
      onDisconnected: () => {
        // A change of network also kills the socket, which raises no event.
        if (!this.isPending()) socket.checkConnection();
        this.handleDrop();
      },
    });
    this.sendMediaState();
    // Only one side offers, so offers never collide.
    if (role === 'practitioner') this.peerSession.sendOffer();
  }

  private closePeerSession(): void {
    this.peerSession?.close();
    this.peerSession = undefined;
    this.store.setState({ remoteStream: null, remoteMedia: DEFAULT_MEDIA_STATE });
  }

  private handleSignal(signal: CallSignal): void {
    if (signal.media) this.store.setState({ remoteMedia: signal.media });
    this.peerSession?.applySignal(signal);
  }

  private sendSignal(signal: CallSignal): void {
    const { negotiationId } = this;
    if (negotiationId) this.options.socket.sendEvent('call.signal', { ...signal, negotiationId });
  }

  /** The peer session stays open: its media may still flow, or recover before the next join. */
  private handleDrop(): void {
    this.enterPendingPhase('reconnecting');
    this.scheduleJoin(RETRY_DELAY_MS);
  }

  /** Whether the call is connecting or reconnecting. */
  private isPending(): boolean {
    return this.dropTimer !== undefined;
  }

  /** The timeout runs from the first failure, however many attempts follow. */
  private enterPendingPhase(phase: 'connecting' | 'reconnecting'): void {
    if (this.isPending()) return;
    this.dropTimer = setTimeout(
      () => this.onInterrupted({ phase: 'dropped' }),
      RECONNECT_TIMEOUT_SECONDS * SECOND_MS,
    );
    this.store.setState({ status: { phase } });
  }

  private enterStablePhase(phase: 'waiting' | 'connected'): void {
    this.clearTimers();
    this.store.setState({ status: { phase } });
  }

  private scheduleJoin(delayMs: number): void {
    clearTimeout(this.joinTimer);
    this.joinTimer = setTimeout(() => void this.joinRoom(), delayMs);
  }

  private clearTimers(): void {
    clearTimeout(this.joinTimer);
    clearTimeout(this.dropTimer);
    this.dropTimer = undefined;
  }
}
