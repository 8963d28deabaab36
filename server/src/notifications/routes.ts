import { notificationRoutes } from '@loupe/domain/notifications/routes';

import { implementRoute } from '../http/endpoint';
import { listNotifications } from './notifications';
import { getUnreadSummary, markNotificationRead, markNotificationsRead } from './read-state';
import { getNotificationSettings, saveNotificationSettings } from './settings';

export const notificationEndpoints = [
  implementRoute(notificationRoutes.list, (context, { caller, query }) =>
    listNotifications(context, caller.id, query),
  ),

  implementRoute(notificationRoutes.getUnread, (context, { caller }) =>
    getUnreadSummary(context, caller.id),
  ),

  implementRoute(notificationRoutes.markRead, (context, { caller, params }) => {
    markNotificationRead(context, caller.id, params.id);
    return getUnreadSummary(context, caller.id);
  }),

  implementRoute(notificationRoutes.markAllRead, (context, { caller, body }) => {
    markNotificationsRead(context, caller.id, body);
    return getUnreadSummary(context, caller.id);
  }),

  implementRoute(notificationRoutes.getSettings, (context, { caller }) =>
    getNotificationSettings(context, caller.id),
  ),

  implementRoute(notificationRoutes.saveSettings, (context, { caller, body }) =>
    saveNotificationSettings(context, caller.id, body),
  ),
];
