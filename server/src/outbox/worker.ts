import { DAY_MS, MINUTE_MS, SECOND_MS } from '@loupe/domain/time/durations';

import type { ServerServices } from '../context';
import type { Database } from '../db/database';
import { describeError } from '../errors';
import type { PlatformEvent, Sms } from './messages';

const DESTINATIONS = ['platform', 'sms'] as const;
export type Destination = (typeof DESTINATIONS)[number];

const MAX_CONCURRENT_DELIVERIES = 8;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
// A gateway never accepts an SMS to a disconnected number. A platform event has no such limit.
const MAX_SMS_AGE_MS = 7 * DAY_MS;

type OutboxRow = {
  id: string;
  destination: Destination;
  payloadJson: string;
  attemptCount: number;
  createdAt: number;
};

/**
 * Delivers outbox rows at least once. Each row has its own backoff and each destination its own
 * concurrency limit, so a failing message or a slow destination delays nothing else.
 */
export class OutboxWorker {
  readonly #db: Database;
  readonly #services: ServerServices;
  readonly #deliveries: Record<Destination, Map<string, Promise<void>>> = {
    platform: new Map(),
    sms: new Map(),
  };
  #scheduledRun: NodeJS.Immediate | undefined;
  #isClosed = false;

  constructor(db: Database, services: ServerServices) {
    this.#db = db;
    this.#services = services;
  }

  /** Makes every waiting row due now. A restart often follows a fix to the destination. */
  resetBackoff(): void {
    this.#db.runStatement('UPDATE outbox SET nextAttemptAt = :now WHERE nextAttemptAt > :now', {
      now: this.#services.getNow(),
    });
  }

  /** Starts delivery once the current request has been answered. */
  scheduleDelivery(): void {
    clearImmediate(this.#scheduledRun);
    this.#scheduledRun = setImmediate(() => this.deliverDueMessages());
  }

  deliverDueMessages(): void {
    if (this.#isClosed) return;
    for (const destination of DESTINATIONS) {
      const deliveries = this.#deliveries[destination];
      const rows = this.#db.getRows<OutboxRow>(
        `SELECT id, destination, payloadJson, attemptCount, createdAt FROM outbox
         WHERE destination = :destination AND nextAttemptAt <= :now
           AND id NOT IN (SELECT value FROM json_each(:activeIdsJson))
         ORDER BY nextAttemptAt LIMIT +:limit`,
        {
          destination,
          now: this.#services.getNow(),
          activeIdsJson: JSON.stringify([...deliveries.keys()]),
          limit: MAX_CONCURRENT_DELIVERIES - deliveries.size,
        },
      );
      for (const row of rows) {
        const delivery = this.#attemptDelivery(row)
          .then(() => this.scheduleDelivery())
          .catch((error: unknown) => this.#services.logger.error({ err: error }, 'outbox failed'))
          .finally(() => deliveries.delete(row.id));
        deliveries.set(row.id, delivery);
      }
    }
  }

  /** Waits for the deliveries in flight, so that their results are stored. */
  async close(): Promise<void> {
    this.#isClosed = true;
    await Promise.all(DESTINATIONS.flatMap((name) => [...this.#deliveries[name].values()]));
  }

  async #attemptDelivery(row: OutboxRow): Promise<void> {
    const { id, destination, payloadJson, attemptCount, createdAt } = row;
    const { sendSms, sendPlatformEvent, getNow, logger } = this.#services;
    try {
      if (destination === 'sms') await sendSms(JSON.parse(payloadJson) as Sms, id);
      else await sendPlatformEvent(JSON.parse(payloadJson) as PlatformEvent, id);
    } catch (error) {
      const lastError = describeError(error);
      const willRetry = destination === 'platform' || getNow() - createdAt < MAX_SMS_AGE_MS;
      const fields = { messageId: id, destination, attemptCount, lastError, willRetry };
      logger.warn(fields, 'delivery failed');
      if (willRetry) return this.#scheduleRetry(row, lastError);
    }
    // If a power failure loses this deletion, the message is only delivered again under its id.
    this.#db.runWithoutFsync(() =>
      this.#db.runStatement('DELETE FROM outbox WHERE id = :id', { id }),
    );
  }

  #scheduleRetry({ id, attemptCount }: OutboxRow, lastError: string): void {
    const delayMs = Math.min(2 ** attemptCount * SECOND_MS, MAX_RETRY_DELAY_MS);
    this.#db.runStatement(
      `UPDATE outbox SET attemptCount = attemptCount + 1, lastError = :lastError,
         nextAttemptAt = :nextAttemptAt
       WHERE id = :id`,
      { id, lastError, nextAttemptAt: this.#services.getNow() + delayMs },
    );
  }
}
