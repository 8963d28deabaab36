import { z } from 'zod';

import { idSchema, instantSchema } from '../api/fields';

/** `title` and `body` can reach a lock screen, so they hold no patient name or clinical text. */
export const notificationSchema = z.object({
  id: idSchema,
  type: z.enum(['booking', 'message', 'account', 'payout']),
  title: z.string(),
  body: z.string(),
  /** The app path that the notification opens. */
  targetRoute: z.string(),
  read: z.boolean(),
  /** Alerts of this type are turned off, so the notification is listed but not announced. */
  isMuted: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const MAX_UNREAD_COUNT = 100;

/** Describes the newest `MAX_UNREAD_COUNT` unread notifications. */
export const unreadSummarySchema = z.object({
  count: z.int(),
  targetRoutes: z.array(z.string()),
});
export type UnreadSummary = z.infer<typeof unreadSummarySchema>;

export const notificationSettingsSchema = z.object({
  bookingAlerts: z.boolean(),
  messageAlerts: z.boolean(),
  payoutAlerts: z.boolean(),
  /** The phone schedules a reminder before each accepted visit. */
  visitReminders: z.boolean(),
  /** The server sends an SMS for a request that arrives while the app is not connected. */
  requestSms: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
