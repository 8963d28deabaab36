import { z } from 'zod';

import { createCommaListSchema, emptyReplySchema, reasonBodySchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';
import {
  credentialDocumentSchema,
  documentKindSchema,
  practitionerSchema,
  practitionerStatusSchema,
  profileUpdateSchema,
  publicPractitionerSchema,
  timeZoneOptionSchema,
} from './schemas';

export const profileRoutes = {
  get: defineRoute({
    method: 'get',
    path: '/me/profile',
    summary: 'Read the profile',
    roles: ['practitioner'],
    reply: practitionerSchema,
  }),
  save: defineRoute({
    method: 'put',
    path: '/me/profile',
    summary: 'Save the profile. An omitted optional field keeps its value, and null clears it.',
    roles: ['practitioner'],
    body: profileUpdateSchema,
    reply: practitionerSchema,
  }),
  acceptTerms: defineRoute({
    method: 'post',
    path: '/me/terms',
    summary: 'Accept the terms and the privacy policy',
    roles: ['practitioner'],
    reply: practitionerSchema,
  }),
  submit: defineRoute({
    method: 'post',
    path: '/me/profile/submit',
    summary: 'Send the profile for review',
    roles: ['practitioner'],
    reply: practitionerSchema,
  }),
  addDocument: defineRoute({
    method: 'post',
    path: '/me/documents',
    summary: 'Upload a credential document',
    roles: ['practitioner'],
    isUpload: true,
    body: z.object({ kind: documentKindSchema }),
    reply: credentialDocumentSchema,
  }),
  removeDocument: defineRoute({
    method: 'delete',
    path: '/me/documents/:id',
    summary: 'Remove a credential document',
    roles: ['practitioner'],
    reply: emptyReplySchema,
  }),
  listTimeZones: defineRoute({
    method: 'get',
    path: '/time-zones',
    summary: 'Read the time zones that a profile can use',
    roles: ['practitioner'],
    reply: z.object({ timeZones: z.array(timeZoneOptionSchema) }),
  }),
  listPublic: defineRoute({
    method: 'get',
    path: '/platform/practitioners',
    summary: 'List approved practitioners',
    roles: ['platform'],
    query: pageQuerySchema,
    reply: createPageSchema(publicPractitionerSchema),
  }),
};

export const reviewRoutes = {
  list: defineRoute({
    method: 'get',
    path: '/office/practitioners',
    summary: 'List practitioners, oldest account first',
    roles: ['office'],
    query: pageQuerySchema.extend({
      status: createCommaListSchema(practitionerStatusSchema).optional(),
    }),
    reply: createPageSchema(practitionerSchema),
  }),
  get: defineRoute({
    method: 'get',
    path: '/office/practitioners/:id',
    summary: 'Read a profile with its documents and its revision',
    roles: ['office'],
    reply: practitionerSchema,
  }),
  approve: defineRoute({
    method: 'post',
    path: '/office/practitioners/:id/approve',
    summary: 'Approve the reviewed revision of a profile, or lift a suspension',
    roles: ['office'],
    body: z.object({ revision: z.int() }),
    reply: practitionerSchema,
  }),
  reject: defineRoute({
    method: 'post',
    path: '/office/practitioners/:id/reject',
    summary: 'Reject a pending profile',
    roles: ['office'],
    body: reasonBodySchema,
    reply: practitionerSchema,
  }),
  suspend: defineRoute({
    method: 'post',
    path: '/office/practitioners/:id/suspend',
    summary: 'Suspend a practitioner',
    roles: ['office'],
    body: reasonBodySchema,
    reply: practitionerSchema,
  }),
};
