import { authRoutes } from '@loupe/domain/auth/routes';
import { RESEND_DELAY_SECONDS } from '@loupe/domain/auth/schemas';
import { ipKeyGenerator } from 'express-rate-limit';

import { implementRoute } from '../http/endpoint';
import { findOrCreatePractitioner, getPractitioner } from '../profile/practitioners';
import { endAllSessions, endSession, refreshSession, startSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes';

export const authEndpoints = [
  implementRoute(authRoutes.requestCode, async (context, { body, request }) => {
    // One client controls a whole IPv6 subnet, so the subnet counts as one address.
    const address = ipKeyGenerator(request.ip ?? '');
    await sendSignInCode(context, { phone: body.phone, address });
    return { resendAfterSeconds: RESEND_DELAY_SECONDS };
  }),

  implementRoute(authRoutes.verifyCode, (context, { body }) => {
    consumeSignInCode(context, body.phone, body.code);
    const practitioner = findOrCreatePractitioner(context, body.phone, body.timeZone);
    return { ...startSession(context, practitioner.id), practitioner };
  }),

  implementRoute(authRoutes.refresh, (context, { body }) =>
    refreshSession(context, body.refreshToken),
  ),

  implementRoute(authRoutes.signOut, (context, { body }) => {
    endSession(context, body.refreshToken);
    return {};
  }),

  implementRoute(authRoutes.signOutEverywhere, (context, { params }) => {
    endAllSessions(context, getPractitioner(context, params.id).id);
    return {};
  }),
];
