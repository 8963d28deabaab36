import { z } from 'zod';

import {
  createCommaListSchema,
  createTextSchema,
  dateSchema,
  reasonBodySchema,
} from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';
import {
  bookingCountsSchema,
  bookingDetailSchema,
  bookingRequestSchema,
  bookingSchema,
  bookingStatusSchema,
  dayCancellationSchema,
  platformBookingSchema,
  privateNotesEditSchema,
} from './schemas';

export const MAX_SEARCH_LENGTH = 200;

const bookingQuerySchema = pageQuerySchema.extend({
  status: createCommaListSchema(bookingStatusSchema).optional(),
  /** Words that must all occur in the patient's name, the concern, the diagnosis or the reference. */
  q: createTextSchema(MAX_SEARCH_LENGTH).optional(),
  /** The day of the visit, in the practitioner's time zone. */
  date: dateSchema.optional(),
  /** Keeps the completed visits that have no current prescription. */
  prescription: z.literal('due').optional(),
});
export type BookingQuery = z.infer<typeof bookingQuerySchema>;
export type BookingFilter = Omit<BookingQuery, 'cursor' | 'limit'>;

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
  savePrivateNotes: defineRoute({
    method: 'put',
    path: '/bookings/:id/notes',
    summary: 'Save the notes that only the practitioner sees',
    roles: ['practitioner'],
    body: privateNotesEditSchema,
    reply: z.object({ text: z.string() }),
  }),
  getCounts: defineRoute({
    method: 'get',
    path: '/me/booking-counts',
    summary: 'Count the open requests and the prescriptions that are due',
    roles: ['practitioner'],
    reply: bookingCountsSchema,
  }),
  cancelRestOfDay: defineRoute({
    method: 'post',
    path: '/me/cancel-rest-of-day',
    summary: "Cancel today's remaining visits, decline today's requests and block the time",
    roles: ['practitioner'],
    body: dayCancellationSchema,
    reply: z.object({ bookings: z.array(bookingSchema) }),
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
    summary: 'Read a booking with its shared prescriptions',
    roles: ['platform'],
    reply: platformBookingSchema,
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
