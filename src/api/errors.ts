import { type Refusal, refusalSchema } from '@loupe/domain/api/refusal';

const UNREACHABLE: Refusal = {
  code: 'unreachable',
  message: "We can't reach Loupe right now. Check your connection and try again.",
};

/** A failed request. Tell cases apart by `refusal.code`, never by the message. */
export class RequestError extends Error {
  readonly refusal: Refusal;

  /** `status` is undefined when no reply arrived. */
  constructor(
    readonly status?: number,
    replyBody?: unknown,
    readonly retryAfterSeconds?: number,
  ) {
    // A reply that is not a refusal came from a proxy or a captive portal, not from the server.
    const refusal = refusalSchema.safeParse(replyBody).data ?? UNREACHABLE;
    super(refusal.message);
    this.refusal = refusal;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.refusal.code === code;
}

/** Whether repeating the same request could succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, UNREACHABLE.code) || hasErrorCode(error, 'server_error');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : 'Something went wrong. Please try again.';
}
