import { z } from 'zod';

import { idSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';
import { notificationSchema, notificationSettingsSchema, unreadSummarySchema } from './schemas';

const readFilterSchema = z.object({
  /** Leaves out what arrived after this notification, which the user has not seen. */
  upToId: idSchema.optional(),
  targetRoute: z.string().max(200).optional(),
});
export type ReadFilter = z.infer<typeof readFilterSchema>;

export const notificationRoutes = {
  list: defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List notifications, newest first',
    roles: ['practitioner'],
    query: pageQuerySchema,
    reply: createPageSchema(notificationSchema),
  }),
  getUnread: defineRoute({
    method: 'get',
    path: '/notifications/unread',
    summary: 'Count unread notifications, up to 100',
    roles: ['practitioner'],
    reply: unreadSummarySchema,
  }),
  markRead: defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark a notification read',
    roles: ['practitioner'],
    reply: unreadSummarySchema,
  }),
  markAllRead: defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark every notification read, or those that match the body',
    roles: ['practitioner'],
    body: readFilterSchema,
    reply: unreadSummarySchema,
  }),
  getSettings: defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    summary: 'Read the notification settings',
    roles: ['practitioner'],
    reply: notificationSettingsSchema,
  }),
  saveSettings: defineRoute({
    method: 'put',
    path: '/me/notification-settings',
    summary: 'Change the notification settings that the body names',
    roles: ['practitioner'],
    body: notificationSettingsSchema.partial().strict(),
    reply: notificationSettingsSchema,
  }),
};
