import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';
import { notificationSchema } from './schemas';

export const notificationRoutes = {
  list: defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List notifications, newest first',
    roles: ['practitioner'],
    query: pageQuerySchema,
    reply: createPageSchema(notificationSchema),
  }),
};
