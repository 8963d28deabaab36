import type { Page, PageQuery } from '@loupe/domain/api/page';
import type { Notification } from '@loupe/domain/notifications/schemas';
import { toInstant } from '@loupe/domain/time/zone';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { buildPage, getPageParams } from '../db/paging';
import { getTimeZone } from '../profile/practitioners';
import { publishEvent } from '../socket/publish';

type NotificationContent = Pick<Notification, 'type' | 'title' | 'body' | 'targetRoute'>;
type NotificationRow = NotificationContent & {
  id: string;
  readAt: number | null;
  createdAt: number;
};

export function createNotification(
  context: Context,
  practitionerId: string,
  content: NotificationContent,
): void {
  const row = { ...content, id: randomUUID(), readAt: null, createdAt: context.getNow() };
  context.db.runStatement(
    `INSERT INTO notifications (id, practitionerId, type, title, body, targetRoute, createdAt)
     VALUES (:id, :practitionerId, :type, :title, :body, :targetRoute, :createdAt)`,
    { ...row, practitionerId },
  );
  const notification = toNotification(row, getTimeZone(context, practitionerId));
  const recipient = { role: 'practitioner', id: practitionerId } as const;
  publishEvent(context, recipient, 'notification.new', notification);
}

export function listNotifications(
  context: Context,
  practitionerId: string,
  query: PageQuery,
): Page<Notification> {
  const rows = context.db.getRows<NotificationRow & { sequence: number }>(
    `SELECT * FROM notifications WHERE practitionerId = :practitionerId AND sequence < :cursorValue
     ORDER BY sequence DESC LIMIT :limit`,
    { ...getPageParams(query, 'descending'), practitionerId },
  );
  const timeZone = getTimeZone(context, practitionerId);
  return buildPage(
    rows,
    query,
    (row) => [row.sequence, row.id],
    (row) => toNotification(row, timeZone),
  );
}

function toNotification(row: NotificationRow, timeZone: string): Notification {
  const { id, type, title, body, targetRoute } = row;
  const createdAt = toInstant(row.createdAt, timeZone);
  return { id, type, title, body, targetRoute, read: row.readAt !== null, createdAt };
}
