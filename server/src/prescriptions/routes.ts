import { prescriptionLibraryRoutes, prescriptionRoutes } from '@loupe/domain/prescriptions/routes';

import { getBooking } from '../bookings/queries';
import { implementRoute, type ResponseWriter } from '../http/endpoint';
import { renderDocument } from './document';
import { discardDraft, saveDraft } from './drafts';
import { listPastLines } from './past-lines';
import { findPreviousPrescription, getPrescription } from './queries';
import { sharePrescription, voidPrescription } from './sharing';
import { createTemplate, deleteTemplate, listTemplates, renameTemplate } from './templates';
import { verificationEndpoint } from './verification';

export const prescriptionEndpoints = [
  implementRoute(prescriptionRoutes.saveDraft, (context, { caller, params, body }) =>
    saveDraft(context, caller, params.id, body),
  ),

  implementRoute(prescriptionRoutes.getPrevious, (context, { caller, params }) => ({
    prescription: findPreviousPrescription(context, getBooking(context, caller, params.id)),
  })),

  implementRoute(prescriptionRoutes.discardDraft, (context, { caller, params, body }) => {
    discardDraft(context, caller, params.id, body.revision);
    return {};
  }),

  implementRoute(prescriptionRoutes.share, (context, { caller, params, body }) =>
    sharePrescription(context, caller, params.id, body.revision),
  ),

  implementRoute(prescriptionRoutes.void, (context, { caller, params, body }) =>
    voidPrescription(context, caller, params.id, body.reason),
  ),

  implementRoute(prescriptionRoutes.get, (context, { caller, params }) =>
    getPrescription(context, caller, params.id),
  ),

  implementRoute(
    prescriptionRoutes.getDocument,
    async (context, { caller, params }): Promise<ResponseWriter> => {
      const markup = await renderDocument(context, caller, params.id);
      return (response) => void response.send(markup);
    },
  ),

  verificationEndpoint,

  implementRoute(prescriptionLibraryRoutes.get, (context, { caller }) => ({
    templates: listTemplates(context, caller.id),
    pastLines: listPastLines(context, caller.id),
  })),

  implementRoute(prescriptionLibraryRoutes.createTemplate, (context, { caller, body }) =>
    createTemplate(context, caller.id, body),
  ),

  implementRoute(prescriptionLibraryRoutes.renameTemplate, (context, { caller, params, body }) =>
    renameTemplate(context, caller.id, params.id, body.name),
  ),

  implementRoute(prescriptionLibraryRoutes.deleteTemplate, (context, { caller, params }) => {
    deleteTemplate(context, caller.id, params.id);
    return {};
  }),
];
