import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';
import {
  availabilityQuerySchema,
  availabilitySchema,
  scheduleUpdateSchema,
  slotSchema,
} from './schemas';

export const availabilityRoutes = {
  get: defineRoute({
    method: 'get',
    path: '/me/availability',
    summary: 'Read the schedule and its slots for the next `dayCount` days',
    roles: ['practitioner'],
    query: availabilityQuerySchema,
    reply: availabilitySchema,
  }),
  save: defineRoute({
    method: 'put',
    path: '/me/availability',
    summary: 'Replace the weekly rules and date overrides',
    roles: ['practitioner'],
    query: availabilityQuerySchema,
    body: scheduleUpdateSchema,
    reply: availabilitySchema,
  }),
  listOpenSlots: defineRoute({
    method: 'get',
    path: '/platform/practitioners/:id/slots',
    summary: "List a practitioner's open future slots, earliest first",
    roles: ['platform'],
    query: pageQuerySchema,
    reply: createPageSchema(slotSchema),
  }),
};
