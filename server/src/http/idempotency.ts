import { z } from 'zod';

import type { Context } from '../context';
import { hashText } from '../crypto';
import { createConflictError } from './refusals';

export const idempotencyKeySchema = z
  .string()
  .max(255, 'Use an Idempotency-Key of at most 255 characters.')
  .optional();

type IdempotentRequest = {
  /** Names the route and the caller, so that two callers' keys never collide. */
  scope: string;
  key: string | undefined;
  /** The parsed body, whose key order is fixed by its schema. */
  body: object;
};

/** Runs `createRecord` at most once for each key, in one transaction, and returns the record id. */
export function createRecordOnce(
  { db }: Context,
  { scope, key, body }: IdempotentRequest,
  createRecord: () => string,
): string {
  return db.runTransaction(() => {
    if (!key) return createRecord();

    const bodyHash = hashText(JSON.stringify(body));
    const previous = db.getRow<{ bodyHash: Buffer; recordId: string }>(
      'SELECT bodyHash, recordId FROM idempotency_keys WHERE scope = :scope AND key = :key',
      { scope, key },
    );
    if (previous?.bodyHash.equals(bodyHash)) return previous.recordId;
    if (previous) {
      throw createConflictError(
        'idempotency_key_reused',
        'That Idempotency-Key was already used for a different request.',
      );
    }

    const recordId = createRecord();
    db.runStatement(
      `INSERT INTO idempotency_keys (scope, key, bodyHash, recordId)
       VALUES (:scope, :key, :bodyHash, :recordId)`,
      { scope, key, bodyHash, recordId },
    );
    return recordId;
  });
}
