import { notificationRoutes } from '@loupe/domain/notifications/routes';

import { implementRoute } from '../http/endpoint';
import { listNotifications } from './notifications';

export const notificationEndpoints = [
  implementRoute(notificationRoutes.list, (context, { caller, query }) =>
    listNotifications(context, caller.id, query),
  ),
];
