// Routes that only the development server has. Everything else goes through the real ones.
import { emptyReplySchema, idSchema } from '@loupe/domain/api/fields';
import { defineRoute } from '@loupe/domain/api/route';
import { bookingSchema } from '@loupe/domain/bookings/schemas';
import { z } from 'zod';

const practitionerChoiceSchema = z.object({ practitionerId: idSchema });

export const devRoutes = {
  getState: defineRoute({
    method: 'get',
    path: '/dev/state',
    summary: 'Read the clock and the latest SMS and webhook messages, newest first',
    roles: [],
    reply: z.object({
      now: z.number(),
      smsMessages: z.array(z.object({ id: z.string(), to: z.string(), text: z.string() })),
      platformEvents: z.array(z.object({ id: z.string(), type: z.string(), data: z.unknown() })),
    }),
  }),
  listBookings: defineRoute({
    method: 'get',
    path: '/dev/bookings',
    summary: 'List recent bookings, which a real platform would have in its own database',
    roles: [],
    query: practitionerChoiceSchema,
    reply: z.array(bookingSchema),
  }),
  advanceClock: defineRoute({
    method: 'post',
    path: '/dev/clock',
    summary: 'Move the clock forward by a duration, or to an epoch time',
    roles: [],
    body: z.union([z.object({ durationMs: z.int().positive() }), z.object({ to: z.int() })]),
    reply: emptyReplySchema,
  }),
  startVisit: defineRoute({
    method: 'post',
    path: '/dev/visits',
    summary: 'Book and accept the first free interval, and move the clock to its start',
    roles: [],
    body: practitionerChoiceSchema,
    reply: bookingSchema,
  }),
  resetData: defineRoute({
    method: 'post',
    path: '/dev/reset',
    summary: 'Replace all data with fresh demo data, and restore the real time',
    roles: [],
    reply: emptyReplySchema,
  }),
};
