import { z } from 'zod';

import { emptyReplySchema, reasonBodySchema } from '../api/fields';
import { defineRoute } from '../api/route';
import {
  draftInputSchema,
  prescriptionLibrarySchema,
  prescriptionSchema,
  templateInputSchema,
  templateNameSchema,
  templateSchema,
} from './schemas';

const revisionBodySchema = z.object({ revision: z.int('Name the revision that you saw.') });

export const prescriptionRoutes = {
  saveDraft: defineRoute({
    method: 'post',
    path: '/bookings/:id/prescription',
    summary: "Save the booking's draft, on top of the revision that it names",
    roles: ['practitioner'],
    body: draftInputSchema,
    reply: prescriptionSchema,
  }),
  getPrevious: defineRoute({
    method: 'get',
    path: '/bookings/:id/previous-prescription',
    summary: "Read the caller's latest current prescription from this patient's other visits",
    roles: ['practitioner'],
    reply: z.object({ prescription: prescriptionSchema.nullable() }),
  }),
  discardDraft: defineRoute({
    method: 'post',
    path: '/prescriptions/:id/discard',
    summary: 'Delete a draft',
    roles: ['practitioner'],
    body: revisionBodySchema,
    reply: emptyReplySchema,
  }),
  share: defineRoute({
    method: 'post',
    path: '/prescriptions/:id/share',
    summary: 'Freeze the previewed revision and send it to the patient',
    roles: ['practitioner'],
    body: revisionBodySchema,
    reply: prescriptionSchema,
  }),
  void: defineRoute({
    method: 'post',
    path: '/prescriptions/:id/void',
    summary: 'Void a shared prescription and tell the patient',
    roles: ['practitioner'],
    body: reasonBodySchema,
    reply: prescriptionSchema,
  }),
  get: defineRoute({
    method: 'get',
    path: '/prescriptions/:id',
    summary: 'Read a prescription. A patient reads only shared ones.',
    roles: ['practitioner', 'patient'],
    reply: prescriptionSchema,
  }),
  getDocument: defineRoute({
    method: 'get',
    path: '/prescriptions/:id/document',
    summary: 'Read a prescription as self-contained HTML that prints on A4',
    roles: ['practitioner', 'patient'],
    reply: 'text/html',
  }),
  getSignature: defineRoute({
    method: 'get',
    path: '/prescriptions/:id/signature',
    summary: "Read a prescription's signature image as a data URI, for printing offline",
    roles: ['practitioner'],
    reply: z.object({ dataUri: z.string().nullable() }),
  }),
  verify: defineRoute({
    method: 'get',
    path: '/rx/:token',
    summary: "Open the pharmacist's page, which a prescription's QR code links to",
    roles: [],
    reply: 'text/html',
  }),
};

export const prescriptionLibraryRoutes = {
  get: defineRoute({
    method: 'get',
    path: '/me/prescription-library',
    summary: "Read the caller's templates and past medicine lines",
    roles: ['practitioner'],
    reply: prescriptionLibrarySchema,
  }),
  createTemplate: defineRoute({
    method: 'post',
    path: '/me/prescription-templates',
    summary: 'Save a template',
    roles: ['practitioner'],
    body: templateInputSchema,
    reply: templateSchema,
  }),
  renameTemplate: defineRoute({
    method: 'post',
    path: '/me/prescription-templates/:id/rename',
    summary: 'Rename a template',
    roles: ['practitioner'],
    body: templateNameSchema,
    reply: templateSchema,
  }),
  deleteTemplate: defineRoute({
    method: 'delete',
    path: '/me/prescription-templates/:id',
    summary: 'Delete a template',
    roles: ['practitioner'],
    reply: emptyReplySchema,
  }),
};
