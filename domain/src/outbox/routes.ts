import { z } from 'zod';

import { idSchema, instantSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';

const undeliveredMessageSchema = z.object({
  /** The `webhook-id` header of every attempt. */
  id: idSchema,
  /** A platform event's type, or `sms`. */
  type: z.string(),
  bookingId: idSchema.nullable(),
  attemptCount: z.int(),
  lastError: z.string().nullable(),
  nextAttemptAt: instantSchema,
  createdAt: instantSchema,
});
export type UndeliveredMessage = z.infer<typeof undeliveredMessageSchema>;

export const outboxRoutes = {
  listUndelivered: defineRoute({
    method: 'get',
    path: '/office/undelivered-webhooks',
    summary: 'List the platform events and SMS that are not yet acknowledged, oldest first',
    roles: ['office'],
    query: pageQuerySchema,
    reply: createPageSchema(undeliveredMessageSchema),
  }),
};
