// Call these inside the transaction that causes the message, so that both commit or neither does.
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import type { PlatformEventData, Sms } from './messages';
import type { Destination } from './worker';

export function enqueuePlatformEvent<Type extends keyof PlatformEventData>(
  context: Context,
  type: Type,
  data: PlatformEventData[Type],
): void {
  const timestamp = new Date(context.getNow()).toISOString();
  enqueueMessage(context, 'platform', { type, timestamp, data });
}

export function enqueueSms(context: Context, sms: Sms): void {
  enqueueMessage(context, 'sms', sms);
}

function enqueueMessage(context: Context, destination: Destination, payload: object): void {
  context.db.runStatement(
    `INSERT INTO outbox (id, destination, payloadJson, nextAttemptAt, createdAt)
     VALUES (:id, :destination, :payloadJson, :now, :now)`,
    { id: randomUUID(), destination, payloadJson: JSON.stringify(payload), now: context.getNow() },
  );
  context.db.runAfterCommit(() => context.outboxWorker.scheduleDelivery());
}
