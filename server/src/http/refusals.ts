import { createFieldRefusal, type Refusal } from '@loupe/domain/api/refusal';
import { SECOND_MS } from '@loupe/domain/time/durations';

/** An expected failure. The error handler sends `refusal` as the reply. */
export class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
    readonly retryAfterSeconds?: number,
  ) {
    super(refusal.message);
  }
}

/** Throws the result of a domain check: 422 if it names a field, otherwise 409. */
export function assertAllowed(refusal: Refusal | null): void {
  if (refusal) throw new RefusalError(refusal.fields ? 422 : 409, refusal);
}

/** Also used for another user's record, so that a caller cannot tell the two cases apart. */
export function createNotFoundError(recordName: string): RefusalError {
  return new RefusalError(404, {
    code: 'not_found',
    message: `We couldn't find that ${recordName}.`,
  });
}

export function createConflictError(code: string, message: string): RefusalError {
  return new RefusalError(409, { code, message });
}

export function createInvalidFieldError(field: string, message: string): RefusalError {
  return new RefusalError(422, createFieldRefusal('invalid_input', field, message));
}

export function createUnauthorizedError(): RefusalError {
  return new RefusalError(401, { code: 'unauthorized', message: 'Sign in to continue.' });
}

export function createRateLimitError(refusal: Refusal, retryAfterMs: number): RefusalError {
  return new RefusalError(429, refusal, Math.ceil(retryAfterMs / SECOND_MS));
}
