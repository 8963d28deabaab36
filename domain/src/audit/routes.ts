import { z } from 'zod';

import { idSchema, instantSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';

const auditEventSchema = z.object({
  sequence: z.int(),
  actorRole: z.enum(['practitioner', 'patient', 'platform', 'office']),
  /** Null for a caller that holds an API key. */
  actorId: idSchema.nullable(),
  /** A route such as `GET /bookings/:id`, or `sign-in` or `sign-out`. */
  action: z.string(),
  recordIds: z.array(idSchema),
  createdAt: instantSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

const auditQuerySchema = pageQuerySchema.extend({ id: idSchema.optional() });
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export const auditRoutes = {
  list: defineRoute({
    method: 'get',
    path: '/office/audit-events',
    summary:
      'List audit events, newest first. Filtered by a user or record `id`, a page may be empty.',
    roles: ['office'],
    query: auditQuerySchema,
    reply: createPageSchema(auditEventSchema),
  }),
};
