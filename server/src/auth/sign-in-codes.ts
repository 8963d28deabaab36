import { CODE_LENGTH } from '@loupe/domain/auth/schemas';
import { formatCount } from '@loupe/domain/text/plural';
import { DAY_MS, MINUTE_MS } from '@loupe/domain/time/durations';
import { formatDuration } from '@loupe/domain/time/format';
import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import type { Context } from '../context';
import { deriveKey } from '../crypto';
import { createRateLimitError, RefusalError } from '../http/refusals';
import { assertWithinSignInLimits, type CodeRequest } from './rate-limits';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const LOCK_DURATION_MS = 15 * MINUTE_MS;
const MAX_FAILURE_COUNT = 5;

type CodeRow = { codeHash: Buffer; expiresAt: number; failureCount: number; unlocksAt: number };

export async function sendSignInCode(context: Context, request: CodeRequest): Promise<void> {
  const { db } = context;
  const { phone } = request;
  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  db.runTransaction(() => {
    const now = context.getNow();
    assertUnlocked(findCode(context, phone), now);
    assertWithinSignInLimits(context, request);
    db.runStatement(
      `INSERT INTO code_requests (id, phone, address, requestedAt)
       VALUES (:id, :phone, :address, :now)`,
      { ...request, id, now },
    );
    // The update keeps failureCount, so a resend grants no extra attempts.
    db.runStatement(
      `INSERT INTO sign_in_codes (phone, codeHash, expiresAt) VALUES (:phone, :codeHash, :expiresAt)
       ON CONFLICT DO UPDATE SET codeHash = :codeHash, expiresAt = :expiresAt`,
      { phone, codeHash: hashCode(context, phone, code), expiresAt: now + CODE_LIFETIME_MS },
    );
  });

  // Sent directly, because the outbox would store the code and hide a failure from the caller.
  try {
    const text = `${code} is your Loupe sign-in code. Never share it.`;
    await context.sendSms({ to: phone, text }, id);
  } catch (error) {
    context.logger.warn({ err: error }, 'sign-in code not sent');
    // The request still counts against the address and overall limits, but not the phone's.
    db.runStatement('UPDATE code_requests SET phone = NULL WHERE id = :id', { id });
    throw new RefusalError(503, {
      code: 'sms_not_sent',
      message: "We couldn't send the code just now. Please try again.",
    });
  }
}

/** Consumes `code`, or throws. Call it outside a transaction: a failure must stay counted. */
export function consumeSignInCode(context: Context, phone: string, code: string): void {
  const row = findCode(context, phone);
  assertUnlocked(row, context.getNow());
  if (!row || row.expiresAt <= context.getNow()) {
    throw new RefusalError(400, {
      code: 'code_expired',
      message: 'That code has expired. Ask for a new one.',
    });
  }
  if (!timingSafeEqual(row.codeHash, hashCode(context, phone, code))) {
    const remainingCount = recordFailure(context, phone, row.failureCount + 1);
    const advice =
      remainingCount > 0
        ? `You have ${formatCount(remainingCount, 'try', 'tries')} left.`
        : `Try again in ${formatDuration(LOCK_DURATION_MS)}.`;
    throw new RefusalError(400, { code: 'wrong_code', message: `That code is wrong. ${advice}` });
  }
  context.db.runStatement('DELETE FROM sign_in_codes WHERE phone = :phone', { phone });
}

export function deleteExpiredCodes(context: Context): void {
  const params = { cutoff: context.getNow() - DAY_MS };
  context.db.runStatement('DELETE FROM code_requests WHERE requestedAt <= :cutoff', params);
  context.db.runStatement('DELETE FROM sign_in_codes WHERE expiresAt <= :cutoff', params);
}

/** Returns the number of attempts that remain before the phone is locked. */
function recordFailure(context: Context, phone: string, failureCount: number): number {
  if (failureCount < MAX_FAILURE_COUNT) {
    context.db.runStatement(
      'UPDATE sign_in_codes SET failureCount = :failureCount WHERE phone = :phone',
      { phone, failureCount },
    );
  } else {
    const now = context.getNow();
    context.db.runStatement(
      `UPDATE sign_in_codes SET failureCount = 0, expiresAt = :now, unlocksAt = :unlocksAt
       WHERE phone = :phone`,
      { phone, now, unlocksAt: now + LOCK_DURATION_MS },
    );
  }
  return MAX_FAILURE_COUNT - failureCount;
}

function assertUnlocked(row: CodeRow | undefined, now: number): void {
  if (!row || row.unlocksAt <= now) return;
  const delayMs = row.unlocksAt - now;
  const message = `Too many wrong codes. Try again in ${formatDuration(delayMs)}.`;
  throw createRateLimitError({ code: 'phone_locked', message }, delayMs);
}

function findCode({ db }: Context, phone: string): CodeRow | undefined {
  return db.getRow<CodeRow>('SELECT * FROM sign_in_codes WHERE phone = :phone', { phone });
}

function hashCode({ config }: Context, phone: string, code: string): Buffer {
  const key = deriveKey(config.secretKey, 'sign-in-code');
  return createHmac('sha256', key).update(`${phone}:${code}`).digest();
}
