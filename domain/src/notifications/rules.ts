import type { Notification, NotificationSettings } from './schemas';

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  bookingAlerts: true,
  messageAlerts: true,
  payoutAlerts: true,
  visitReminders: true,
  requestSms: true,
};

/** Account activity, such as a suspension or a new bank account, cannot be muted. */
export function isTypeMuted(type: Notification['type'], settings: NotificationSettings): boolean {
  return type !== 'account' && !settings[`${type}Alerts`];
}
