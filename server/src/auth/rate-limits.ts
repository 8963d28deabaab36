import { RESEND_DELAY_SECONDS } from '@loupe/domain/auth/schemas';
import { formatCount } from '@loupe/domain/text/plural';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@loupe/domain/time/durations';
import { formatDuration } from '@loupe/domain/time/format';

import type { Context } from '../context';
import { createRateLimitError } from '../http/refusals';

export const DEFAULT_SIGN_IN_LIMITS = {
  perPhonePerDay: 10,
  perAddressPerHour: 60,
  overallPerMinute: 300,
};
export type SignInLimits = typeof DEFAULT_SIGN_IN_LIMITS;

export type CodeRequest = { phone: string; address: string };

/** Sliding windows over stored requests, so that a restart resets no limit. */
export function assertWithinSignInLimits(context: Context, request: CodeRequest): void {
  const { perPhonePerDay, perAddressPerHour, overallPerMinute } = context.config.signInLimits;
  const windows = [
    { condition: 'phone = :phone', maxCount: 1, windowMs: RESEND_DELAY_SECONDS * SECOND_MS },
    { condition: 'phone = :phone', maxCount: perPhonePerDay, windowMs: DAY_MS },
    { condition: 'address = :address', maxCount: perAddressPerHour, windowMs: HOUR_MS },
    { condition: 'TRUE', maxCount: overallPerMinute, windowMs: MINUTE_MS },
  ];
  const delaysMs = windows.map(({ condition, maxCount, windowMs }) => {
    // A full window admits a request again when its `maxCount`-th newest request leaves it.
    return context.db.getNumber(
      `SELECT requestedAt - :windowStart FROM code_requests
       WHERE ${condition} AND requestedAt > :windowStart
       ORDER BY requestedAt DESC LIMIT 1 OFFSET :maxCount - 1`,
      { ...request, windowStart: context.getNow() - windowMs, maxCount },
    );
  });

  const delayMs = Math.max(...delaysMs);
  if (delayMs === 0) return;
  const [resendDelayMs] = delaysMs;
  const code = delayMs === resendDelayMs ? 'resend_too_soon' : 'too_many_requests';
  const delayText =
    delayMs < MINUTE_MS
      ? formatCount(Math.ceil(delayMs / SECOND_MS), 'second')
      : formatDuration(delayMs);
  const message = `You can ask for another code in ${delayText}.`;
  throw createRateLimitError({ code, message }, delayMs);
}
