import { z } from 'zod';

import { defineRoute } from '../api/route';
import { patientInputSchema, patientSchema } from './schemas';

export const patientRoutes = {
  save: defineRoute({
    method: 'put',
    path: '/platform/patients/:id',
    summary: "Create or replace a patient under the platform's own id",
    roles: ['platform'],
    body: patientInputSchema,
    reply: patientSchema,
  }),
  issueToken: defineRoute({
    method: 'post',
    path: '/platform/patients/:id/token',
    summary: 'Issue a 15-minute access token for a patient',
    roles: ['platform'],
    reply: z.object({ accessToken: z.string() }),
  }),
};
