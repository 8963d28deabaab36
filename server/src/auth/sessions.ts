import { ACCESS_TOKEN_LIFETIME_MS, type Tokens } from '@loupe/domain/auth/schemas';
import { DAY_MS } from '@loupe/domain/time/durations';
import { randomUUID } from 'node:crypto';

import { recordAuditEvent } from '../audit/trail';
import type { Context } from '../context';
import { generateToken, hashText } from '../crypto';
import { createUnauthorizedError } from '../http/refusals';
import type { UserCaller } from './authenticate';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

type SessionRow = { id: string; practitionerId: string };

export function issueAccessToken(context: Context, user: UserCaller): string {
  const accessToken = generateToken();
  context.db.runStatement(
    `INSERT INTO access_tokens (tokenHash, role, userId, sessionId, expiresAt)
     VALUES (:tokenHash, :role, :id, :sessionId, :expiresAt)`,
    {
      ...user,
      tokenHash: hashText(accessToken),
      expiresAt: context.getNow() + ACCESS_TOKEN_LIFETIME_MS,
    },
  );
  return accessToken;
}

export function startSession(context: Context, practitionerId: string): Tokens {
  const session = { id: randomUUID(), practitionerId };
  const refreshToken = generateToken();
  return context.db.runTransaction(() => {
    context.db.runStatement(
      `INSERT INTO sessions (id, practitionerId, refreshTokenHash, expiresAt)
       VALUES (:id, :practitionerId, :tokenHash, :expiresAt)`,
      {
        ...session,
        tokenHash: hashText(refreshToken),
        expiresAt: context.getNow() + SESSION_IDLE_TIMEOUT_MS,
      },
    );
    recordSessionEvent(context, session, 'sign-in');
    return { accessToken: issueSessionToken(context, session), refreshToken };
  });
}

/** The refresh token is not rotated, so a reply that is lost in transit signs nobody out. */
export function refreshSession(context: Context, refreshToken: string): Tokens {
  const now = context.getNow();
  return context.db.runTransaction(() => {
    const session = context.db.getRow<SessionRow>(
      `UPDATE sessions SET expiresAt = :expiresAt
       WHERE refreshTokenHash = :tokenHash AND expiresAt > :now RETURNING id, practitionerId`,
      { tokenHash: hashText(refreshToken), now, expiresAt: now + SESSION_IDLE_TIMEOUT_MS },
    );
    if (!session) throw createUnauthorizedError();
    return { accessToken: issueSessionToken(context, session), refreshToken };
  });
}

export function endSession(context: Context, refreshToken: string): void {
  context.db.runTransaction(() => {
    const session = context.db.getRow<SessionRow>(
      'DELETE FROM sessions WHERE refreshTokenHash = :tokenHash RETURNING id, practitionerId',
      { tokenHash: hashText(refreshToken) },
    );
    if (!session) return;
    recordSessionEvent(context, session, 'sign-out');
    closeSessionConnections(context, [session]);
  });
}

export function endAllSessions(context: Context, practitionerId: string): void {
  const sessions = context.db.getRows<SessionRow>(
    'DELETE FROM sessions WHERE practitionerId = :practitionerId RETURNING id, practitionerId',
    { practitionerId },
  );
  closeSessionConnections(context, sessions);
}

export function deleteExpiredSessions(context: Context): void {
  const params = { now: context.getNow() };
  context.db.runStatement('DELETE FROM access_tokens WHERE expiresAt <= :now', params);
  const sessions = context.db.getRows<SessionRow>(
    'DELETE FROM sessions WHERE expiresAt <= :now RETURNING id, practitionerId',
    params,
  );
  closeSessionConnections(context, sessions);
}

function issueSessionToken(context: Context, { id, practitionerId }: SessionRow): string {
  return issueAccessToken(context, { role: 'practitioner', id: practitionerId, sessionId: id });
}

function recordSessionEvent(context: Context, session: SessionRow, action: string): void {
  recordAuditEvent(context, { role: 'practitioner', id: session.practitionerId }, action, [
    session.id,
  ]);
}

function closeSessionConnections({ connections }: Context, sessions: SessionRow[]): void {
  for (const { id, practitionerId } of sessions) connections.closeSession(practitionerId, id);
}
