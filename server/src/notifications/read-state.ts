import type { ReadFilter } from '@loupe/domain/notifications/routes';
import { MAX_UNREAD_COUNT, type UnreadSummary } from '@loupe/domain/notifications/schemas';

import type { Context } from '../context';
import { createNotFoundError } from '../http/refusals';

export function getUnreadSummary({ db }: Context, practitionerId: string): UnreadSummary {
  const rows = db.getRows<{ targetRoute: string }>(
    `SELECT targetRoute FROM notifications WHERE practitionerId = :practitionerId AND readAt IS NULL
     ORDER BY sequence DESC LIMIT +:limit`,
    { practitionerId, limit: MAX_UNREAD_COUNT },
  );
  return { count: rows.length, targetRoutes: [...new Set(rows.map((row) => row.targetRoute))] };
}

export function markNotificationRead(context: Context, practitionerId: string, id: string): void {
  context.db.runStatement(
    'UPDATE notifications SET readAt = :now WHERE sequence = :sequence AND readAt IS NULL',
    { sequence: getSequence(context, practitionerId, id), now: context.getNow() },
  );
}

export function markNotificationsRead(
  context: Context,
  practitionerId: string,
  { upToId, targetRoute }: ReadFilter,
): void {
  context.db.runStatement(
    `UPDATE notifications SET readAt = :now
     WHERE practitionerId = :practitionerId AND readAt IS NULL AND sequence <= :maxSequence
       ${targetRoute === undefined ? '' : 'AND targetRoute = :targetRoute'}`,
    {
      practitionerId,
      maxSequence: upToId ? getSequence(context, practitionerId, upToId) : Number.MAX_SAFE_INTEGER,
      targetRoute: targetRoute ?? null,
      now: context.getNow(),
    },
  );
}

function getSequence({ db }: Context, practitionerId: string, id: string): number {
  const row = db.getRow<{ sequence: number }>(
    'SELECT sequence FROM notifications WHERE id = :id AND practitionerId = :practitionerId',
    { id, practitionerId },
  );
  if (!row) throw createNotFoundError('notification');
  return row.sequence;
}
