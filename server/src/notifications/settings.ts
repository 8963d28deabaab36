import { DEFAULT_NOTIFICATION_SETTINGS } from '@loupe/domain/notifications/rules';
import type { NotificationSettings } from '@loupe/domain/notifications/schemas';

import type { Context } from '../context';

export function getNotificationSettings(
  { db }: Context,
  practitionerId: string,
): NotificationSettings {
  const row = db.getRow<{ changesJson: string }>(
    'SELECT changesJson FROM notification_settings WHERE practitionerId = :practitionerId',
    { practitionerId },
  );
  const changes = row && (JSON.parse(row.changesJson) as Partial<NotificationSettings>);
  return { ...DEFAULT_NOTIFICATION_SETTINGS, ...changes };
}

export function saveNotificationSettings(
  context: Context,
  practitionerId: string,
  changes: Partial<NotificationSettings>,
): NotificationSettings {
  context.db.runStatement(
    `INSERT INTO notification_settings (practitionerId, changesJson)
     VALUES (:practitionerId, :changesJson)
     ON CONFLICT DO UPDATE SET changesJson = json_patch(changesJson, :changesJson)`,
    { practitionerId, changesJson: JSON.stringify(changes) },
  );
  return getNotificationSettings(context, practitionerId);
}
