import { randomUUID } from 'node:crypto';

import type { User } from '../auth/authenticate';
import type { Connection } from '../socket/connections';
import { monitorParticipant, type Participant } from './participant';

/** Who is in one booking's call now: at most one connection for each of its two people. */
export class CallRoom {
  /** Null unless both are present. */
  negotiationId: string | null = null;
  readonly #participants = new Map<User['role'], Participant>();
  #countedUntil = 0;

  constructor(
    readonly bookingId: string,
    public timeTogetherMs: number,
  ) {}

  getConnection(role: User['role']): Connection | undefined {
    return this.#participants.get(role)?.connection;
  }

  listConnections(): Connection[] {
    return [...this.#participants.values()].map(({ connection }) => connection);
  }

  areBothPresent(): boolean {
    return this.#participants.size === 2;
  }

  isEmpty(): boolean {
    return this.#participants.size === 0;
  }

  /** Takes the place of any connection that the same person already has in the room. */
  addConnection(connection: Connection, now: number): void {
    const { role } = connection.user;
    this.removeParticipant(role, now);
    this.#participants.set(role, monitorParticipant(connection));
    if (this.areBothPresent()) this.negotiationId = randomUUID();
  }

  removeParticipant(role: User['role'], now: number): void {
    this.countTimeTogether(now);
    this.#participants.get(role)?.stopMonitoring();
    this.#participants.delete(role);
    this.negotiationId = null;
  }

  /** Adds the time since the previous count, if both are present and answering pings. */
  countTimeTogether(now: number): void {
    const participants = [...this.#participants.values()];
    if (this.areBothPresent() && participants.every(({ isResponsive }) => isResponsive())) {
      // The system clock can step backwards.
      this.timeTogetherMs += Math.max(0, now - this.#countedUntil);
    }
    this.#countedUntil = now;
  }
}
