import { z } from 'zod';

import { idSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';
import { messageSchema, unreadCountSchema } from './schemas';

export const chatRoutes = {
  listMessages: defineRoute({
    method: 'get',
    path: '/bookings/:id/messages',
    summary: "List a booking's messages, newest first",
    roles: ['practitioner', 'patient'],
    query: pageQuerySchema,
    reply: createPageSchema(messageSchema),
  }),
  markRead: defineRoute({
    method: 'post',
    path: '/bookings/:id/messages/read',
    summary: "Mark the patient's messages as read, up to and including a sequence number",
    roles: ['practitioner'],
    body: messageSchema.pick({ sequence: true }),
    reply: unreadCountSchema,
  }),
  getUnreadCounts: defineRoute({
    method: 'get',
    path: '/messages/unread',
    summary: 'Count the unread messages of each booking that has any',
    roles: ['practitioner'],
    reply: z.object({ countsByBookingId: z.record(idSchema, z.int()) }),
  }),
};

/** The app path of a booking's chat screen. A booking's `chatChannelId` is its own id. */
export function getChatPath(bookingId: string): string {
  return `/bookings/${bookingId}/chat`;
}
