import type { Role } from '@loupe/domain/api/route';
import type { Request } from 'express';
import { timingSafeEqual } from 'node:crypto';

import type { Context } from '../context';
import { hashText } from '../crypto';
import { createUnauthorizedError } from '../http/refusals';

/** A person, as opposed to a system that holds an API key. */
export type User = { role: 'practitioner' | 'patient'; id: string };

export type UserCaller =
  | { role: 'practitioner'; id: string; sessionId: string }
  | { role: 'patient'; id: string; sessionId: null };

export type Caller = UserCaller | { role: 'platform' } | { role: 'office' };

export function findTokenOwner(context: Context, accessToken: string): UserCaller | undefined {
  return context.db.getRow<UserCaller>(
    `SELECT role, userId AS id, sessionId FROM access_tokens
     WHERE tokenHash = :tokenHash AND expiresAt > :now`,
    { tokenHash: hashText(accessToken), now: context.getNow() },
  );
}

function isSameKey(candidate: string, apiKey: string): boolean {
  return timingSafeEqual(hashText(candidate), hashText(apiKey));
}

/** Identifies the caller by its bearer token, or throws a 401 unless it has one of `roles`. */
export function authenticateRequest(
  context: Context,
  request: Request,
  roles: readonly Role[],
): Caller {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const { platformApiKey, officeApiKey } = context.config;
  if (roles.includes('platform') && isSameKey(token, platformApiKey)) return { role: 'platform' };
  if (roles.includes('office') && isSameKey(token, officeApiKey)) return { role: 'office' };

  const user = findTokenOwner(context, token);
  if (!user || !roles.includes(user.role)) throw createUnauthorizedError();
  return user;
}
