import { renderPrintHtml } from '@loupe/domain/prescriptions/document/print-html';
import { prescriptionLibraryRoutes, prescriptionRoutes } from '@loupe/domain/prescriptions/routes';

import { getAccessibleBooking } from '../bookings/queries';
import { implementRoute } from '../http/endpoint';
import { discardDraft, saveDraft } from './drafts';
import { listPastLines } from './past-lines';
import { findPreviousPrescription, getAccessiblePrescription, getPrescription } from './queries';
import { sharePrescription, voidPrescription } from './sharing';
import { readSignature } from './signature';
import { createTemplate, deleteTemplate, listTemplates, renameTemplate } from './templates';
import { verificationEndpoint } from './verification';

export const prescriptionEndpoints = [
  implementRoute(prescriptionRoutes.saveDraft, (context, { caller, params, body }) =>
    saveDraft(context, caller, params.id, body),
  ),

  implementRoute(prescriptionRoutes.getPrevious, (context, { caller, params }) => ({
    prescription: findPreviousPrescription(
      context,
      getAccessibleBooking(context, caller, params.id),
    ),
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
    getAccessiblePrescription(context, caller, params.id),
  ),

  implementRoute(prescriptionRoutes.getDocument, async (context, { caller, params }) => {
    const prescription = getAccessiblePrescription(context, caller, params.id);
    return renderPrintHtml(prescription, await readSignature(context, caller, prescription));
  }),

  implementRoute(prescriptionRoutes.getSignature, async (context, { caller, params }) => ({
    dataUri: await readSignature(context, caller, getPrescription(context, caller, params.id)),
  })),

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
