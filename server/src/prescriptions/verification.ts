import {
  renderUnknownCodeHtml,
  renderVerificationHtml,
} from '@loupe/domain/prescriptions/document/verification-html';
import { prescriptionRoutes } from '@loupe/domain/prescriptions/routes';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { Router } from 'express';
import { rateLimit } from 'express-rate-limit';

import { type Endpoint, implementRoute, type ResponseWriter } from '../http/endpoint';
import { findPrescriptionByToken } from './queries';

const RATE_LIMIT_OPTIONS = {
  windowMs: MINUTE_MS,
  limit: 30,
  message: { code: 'too_many_requests', message: 'Too many checks. Try again in a minute.' },
  // The settings decide whether a proxy is trusted, so a caller's own header is not a fault.
  validate: { xForwardedForHeader: false, forwardedHeader: false },
};

const { route, createHandler } = implementRoute(
  prescriptionRoutes.verify,
  (context, { params }): ResponseWriter => {
    const prescription = findPrescriptionByToken(context, params.token);
    return (response) => {
      response.set('X-Robots-Tag', 'noindex, nofollow');
      if (prescription) response.send(renderVerificationHtml(prescription));
      else response.status(404).send(renderUnknownCodeHtml());
    };
  },
);

/** The pharmacist's page. It is public, so each address is rate-limited. */
export const verificationEndpoint: Endpoint = {
  route,
  createHandler: (context) =>
    Router({ mergeParams: true }).use(rateLimit(RATE_LIMIT_OPTIONS), createHandler(context)),
};
