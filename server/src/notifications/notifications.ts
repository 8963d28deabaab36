import type { Page, PageQuery } from '@loupe/domain/api/page';
import { isTypeMuted } from '@loupe/domain/notifications/rules';
import type { Notification } from '@loupe/domain/notifications/schemas';
import { toInstant } from '@loupe/domain/time/zone';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { buildPage, getPageParams, getSequenceKey } from '../db/paging';
import { getTimeZone } from '../profile/practitioners';
import { publishToPractitioner } from '../socket/publish';
import { getNotificationSettings } from './settings';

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
  const toNotification = createNotificationMapper(context, practitionerId);
  publishToPractitioner(context, practitionerId, 'notification.new', toNotification(row));
}

export function listNotifications(
  context: Context,
  practitionerId: string,
  query: PageQuery,
): Page<Notification> {
  const rows = context.db.getRows<NotificationRow & { sequence: number }>(
    `SELECT * FROM notifications WHERE practitionerId = :practitionerId AND sequence < :cursorValue
     ORDER BY sequence DESC LIMIT +:limit`,
    { ...getPageParams(query, 'descending'), practitionerId },
  );
  const toNotification = createNotificationMapper(context, practitionerId);
  return buildPage(rows, query, getSequenceKey, toNotification);
}

function createNotificationMapper(context: Context, practitionerId: string) {
  const timeZone = getTimeZone(context, practitionerId);
  const settings = getNotificationSettings(context, practitionerId);
  return (row: NotificationRow): Notification => ({
    id: row.id,
    type: row.type,
    title: row.title,
    body: row.body,
    targetRoute: row.targetRoute,
    read: row.readAt !== null,
    isMuted: isTypeMuted(row.type, settings),
    createdAt: toInstant(row.createdAt, timeZone),
  });
}
