import { profileRoutes, reviewRoutes } from '@loupe/domain/profile/routes';

import { implementRoute } from '../http/endpoint';
import { addDocument, removeDocument } from './documents';
import { acceptTerms, saveProfile, submitProfile } from './editing';
import {
  getPractitioner,
  listPractitioners,
  toPractitioner,
  toPublicPractitioner,
} from './practitioners';
import { approvePractitioner, rejectPractitioner, suspendPractitioner } from './review';
import { listTimeZones } from './time-zones';

export const profileEndpoints = [
  implementRoute(profileRoutes.get, (context, { caller }) => getPractitioner(context, caller.id)),

  implementRoute(profileRoutes.save, (context, { caller, body }) =>
    saveProfile(context, caller.id, body),
  ),

  implementRoute(profileRoutes.acceptTerms, (context, { caller }) =>
    acceptTerms(context, caller.id),
  ),

  implementRoute(profileRoutes.submit, (context, { caller }) => submitProfile(context, caller.id)),

  implementRoute(profileRoutes.addDocument, (context, { caller, body, upload }) =>
    addDocument(context, caller.id, body.kind, upload),
  ),

  implementRoute(profileRoutes.removeDocument, (context, { caller, params }) => {
    removeDocument(context, caller.id, params.id);
    return {};
  }),

  implementRoute(profileRoutes.listTimeZones, () => ({ timeZones: listTimeZones() })),

  implementRoute(profileRoutes.listPublic, (context, { query }) =>
    listPractitioners(context, { ...query, status: ['approved'] }, toPublicPractitioner),
  ),

  implementRoute(reviewRoutes.list, (context, { query }) =>
    listPractitioners(context, query, toPractitioner),
  ),

  implementRoute(reviewRoutes.get, (context, { params }) => getPractitioner(context, params.id)),

  implementRoute(reviewRoutes.approve, (context, { params, body }) =>
    approvePractitioner(context, params.id, body.revision),
  ),

  implementRoute(reviewRoutes.reject, (context, { params, body }) =>
    rejectPractitioner(context, params.id, body.reason),
  ),

  implementRoute(reviewRoutes.suspend, (context, { params, body }) =>
    suspendPractitioner(context, params.id, body.reason),
  ),
];
