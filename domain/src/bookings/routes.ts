import type { z } from 'zod';

import { createCommaListSchema, reasonBodySchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';
import {
  bookingDetailSchema,
  bookingRequestSchema,
  bookingSchema,
  bookingStatusSchema,
} from './schemas';

const bookingQuerySchema = pageQuerySchema.extend({
  status: createCommaListSchema(bookingStatusSchema).optional(),
});
export type BookingQuery = z.infer<typeof bookingQuerySchema>;

export const bookingRoutes = {
  list: defineRoute({
    method: 'get',
    path: '/bookings',
    summary: 'List bookings: requests by expiry, upcoming earliest first, others latest first',
    roles: ['practitioner'],
    query: bookingQuerySchema,
    reply: createPageSchema(bookingSchema),
  }),
  get: defineRoute({
    method: 'get',
    path: '/bookings/:id',
    summary: 'Read a booking',
    roles: ['practitioner'],
    reply: bookingDetailSchema,
  }),
  accept: defineRoute({
    method: 'post',
    path: '/bookings/:id/accept',
    summary: 'Accept a request',
    roles: ['practitioner'],
    reply: bookingSchema,
  }),
  decline: defineRoute({
    method: 'post',
    path: '/bookings/:id/decline',
    summary: 'Decline a request and refund the patient',
    roles: ['practitioner'],
    body: reasonBodySchema,
    reply: bookingSchema,
  }),
  complete: defineRoute({
    method: 'post',
    path: '/bookings/:id/complete',
    summary: 'Mark a visit complete and post its earning',
    roles: ['practitioner'],
    reply: bookingSchema,
  }),
  cancel: defineRoute({
    method: 'post',
    path: '/bookings/:id/cancel',
    summary: 'Cancel an accepted visit and refund the patient',
    roles: ['practitioner'],
    body: reasonBodySchema,
    reply: bookingSchema,
  }),
};

export const platformBookingRoutes = {
  create: defineRoute({
    method: 'post',
    path: '/platform/bookings',
    summary: 'Request a slot for a patient',
    roles: ['platform'],
    acceptsIdempotencyKey: true,
    body: bookingRequestSchema,
    reply: bookingSchema,
  }),
  get: defineRoute({
    method: 'get',
    path: '/platform/bookings/:id',
    summary: 'Read a booking',
    roles: ['platform'],
    reply: bookingSchema,
  }),
  cancel: defineRoute({
    method: 'post',
    path: '/platform/bookings/:id/cancel',
    summary: 'Cancel for the patient, before the call starts',
    roles: ['platform'],
    body: reasonBodySchema,
    reply: bookingSchema,
  }),
};

export const officeBookingRoutes = {
  cancel: defineRoute({
    method: 'post',
    path: '/office/bookings/:id/cancel',
    summary: 'Cancel a booking that is not complete',
    roles: ['office'],
    body: reasonBodySchema,
    reply: bookingSchema,
  }),
};
