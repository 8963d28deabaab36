import { chatRoutes } from '@loupe/domain/chat/routes';

import { implementRoute } from '../http/endpoint';
import { listMessages } from './history';
import { getUnreadCounts, markMessagesRead } from './unread';

export const chatEndpoints = [
  implementRoute(chatRoutes.listMessages, (context, { caller, params, query }) =>
    listMessages(context, caller, params.id, query),
  ),

  implementRoute(chatRoutes.markRead, (context, { caller, params, body }) =>
    markMessagesRead(context, caller, params.id, body.sequence),
  ),

  implementRoute(chatRoutes.getUnreadCounts, (context, { caller }) => ({
    countsByBookingId: getUnreadCounts(context, caller.id),
  })),
];
