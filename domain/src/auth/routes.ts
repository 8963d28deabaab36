import { z } from 'zod';

import { emptyReplySchema } from '../api/fields';
import { defineRoute } from '../api/route';
import { practitionerSchema, timeZoneSchema } from '../profile/schemas';
import { codeSchema, phoneSchema, tokensSchema } from './schemas';

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export const authRoutes = {
  requestCode: defineRoute({
    method: 'post',
    path: '/auth/otp/request',
    summary: 'Send a sign-in code by SMS',
    roles: [],
    body: z.object({ phone: phoneSchema }),
    reply: z.object({ resendAfterSeconds: z.int() }),
  }),
  verifyCode: defineRoute({
    method: 'post',
    path: '/auth/otp/verify',
    summary: 'Exchange a sign-in code for tokens. A new number gets an account in `timeZone`.',
    roles: [],
    body: z.object({ phone: phoneSchema, code: codeSchema, timeZone: timeZoneSchema.optional() }),
    reply: tokensSchema.extend({ practitioner: practitionerSchema }),
  }),
  refresh: defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Get a new access token',
    roles: [],
    body: refreshTokenBodySchema,
    reply: tokensSchema,
  }),
  signOut: defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End one sign-in',
    roles: [],
    body: refreshTokenBodySchema,
    reply: emptyReplySchema,
  }),
  signOutEverywhere: defineRoute({
    method: 'post',
    path: '/office/practitioners/:id/sign-out',
    summary: 'End every sign-in of a practitioner',
    roles: ['office'],
    reply: emptyReplySchema,
  }),
};
