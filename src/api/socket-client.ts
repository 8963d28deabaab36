import {
  type ClientEventName,
  type ClientEvents,
  type Frame,
  type ServerEventName,
  type ServerEvents,
  SOCKET_PATH,
  UNAUTHORIZED_CLOSE_CODE,
} from '@loupe/domain/api/socket-events';
import { SECOND_MS } from '@loupe/domain/time/durations';

import type { AuthorizedClient } from './authorized-client';
import type { OpenSocket, SocketTransport } from './socket-transport';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 10 * SECOND_MS;
const PING_INTERVAL_MS = 15 * SECOND_MS;
const REPLY_TIMEOUT_MS = 15 * SECOND_MS;

/** The server's events, and `disconnected`, which the client raises itself. */
type SocketEvents = ServerEvents & { disconnected: undefined };
type Listener = (data: unknown) => void;

/** Keeps one authenticated connection open, and reconnects with exponential backoff. */
export class SocketClient {
  isReady = false;
  private transport: SocketTransport | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isClosed = false;
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(
    private readonly apiUrl: string,
    private readonly openSocket: OpenSocket,
    private readonly api: Pick<AuthorizedClient, 'getAccessToken' | 'refreshAccessToken'>,
  ) {}

  /** Connects now, skipping any backoff delay. Does nothing while a connection exists. */
  connect(): void {
    if (this.transport || this.isClosed) return;
    const token = this.api.getAccessToken();
    this.transport = this.openSocket(this.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH, {
      onOpen: () => this.transport?.sendFrame({ event: 'auth', data: { token } }),
      onFrame: (frame) => this.handleFrame(frame),
      onClose: (code) => {
        this.handleDisconnect();
        if (code === UNAUTHORIZED_CLOSE_CODE) void this.reconnectWithNewToken(token);
      },
    });
    this.setTimer(REPLY_TIMEOUT_MS, () => this.handleDisconnect());
  }

  /** Verifies the connection with a ping, because a dead one raises no close event. */
  checkConnection(): void {
    if (!this.sendEvent('ping', {})) return this.connect();
    this.setTimer(REPLY_TIMEOUT_MS, () => this.handleDisconnect());
  }

  /** Returns false, and sends nothing, while the connection is not ready. */
  sendEvent<Name extends ClientEventName>(event: Name, data: ClientEvents[Name]): boolean {
    if (this.isReady) this.transport?.sendFrame({ event, data });
    return this.isReady;
  }

  /** Returns the function that removes `listener`. */
  addListener<Name extends keyof SocketEvents>(
    event: Name,
    listener: (data: SocketEvents[Name]) => void,
  ): () => void {
    const listeners = this.listeners.get(event) ?? new Set();
    this.listeners.set(event, listeners.add(listener as Listener));
    return () => void listeners.delete(listener as Listener);
  }

  close(): void {
    this.isClosed = true;
    this.listeners.clear();
    this.closeTransport();
  }

  private handleFrame({ event, data }: Frame): void {
    if (event === 'ready' || event === 'pong') {
      this.isReady = true;
      this.failureCount = 0;
      this.setTimer(PING_INTERVAL_MS, () => this.checkConnection());
    }
    this.emitEvent(event as ServerEventName, data);
  }

  private handleDisconnect(): void {
    this.closeTransport();
    const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // Jitter spreads the reconnections that follow a server restart.
    this.setTimer(maxDelayMs * (0.5 + Math.random() / 2), () => this.connect());
    this.emitEvent('disconnected', undefined);
  }

  private async reconnectWithNewToken(rejectedToken: string): Promise<void> {
    try {
      await this.api.refreshAccessToken(rejectedToken);
      this.connect();
    } catch {
      // The scheduled reconnection repeats the refresh.
    }
  }

  private closeTransport(): void {
    clearTimeout(this.timer);
    this.transport?.close();
    this.transport = undefined;
    this.isReady = false;
  }

  private emitEvent(event: keyof SocketEvents, data: unknown): void {
    this.listeners.get(event)?.forEach((listener) => listener(data));
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
