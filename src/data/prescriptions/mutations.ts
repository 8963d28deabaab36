import { prescriptionRoutes } from '@loupe/domain/prescriptions/routes';
import { STALE_REVISION } from '@loupe/domain/prescriptions/rules';
import type { Prescription, PrescriptionContent } from '@loupe/domain/prescriptions/schemas';
import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';

import type { Account } from '../account';
import { useAccount } from '../account-context';
import { refreshQueries } from '../query-client';
import {
  cachePrescription,
  PRESCRIPTIONS_KEY,
  refreshBooking,
  updateCachedPrescriptions,
} from './cache';
import { prefetchPrescriptionLibrary } from './library';

/** Sharing and voiding also change the timeline, the past lines and what a later visit repeats. */
function applyPrescriptionChange(account: Account, prescription: Prescription): void {
  const { queryClient } = account;
  cachePrescription(queryClient, prescription);
  void refreshBooking(queryClient, prescription.bookingId);
  void refreshQueries(queryClient, PRESCRIPTIONS_KEY);
  prefetchPrescriptionLibrary(account);
}

export function useShareDraft(bookingId: string) {
  const account = useAccount();
  const { api, drafts, queryClient } = account;
  return useMutation({
    meta: { showsErrorInline: true },
    async mutationFn(previewedContent: PrescriptionContent) {
      await drafts.flushDraft(bookingId);
      const { base, content } = drafts.getDraft(bookingId);
      // During a slow save, the practitioner can go back and edit. That edit was never previewed.
      if (!base || content !== previewedContent) {
        throw new Error(`The draft of booking ${bookingId} changed after its preview`);
      }
      const { id, revision } = base;
      return api.callRoute(prescriptionRoutes.share, { params: { id }, body: { revision } });
    },
    // Reconciling with the cached booking then removes the phone's draft.
    onSuccess: (prescription) => applyPrescriptionChange(account, prescription),
    onError(error) {
      const hasChanged =
        hasErrorCode(error, STALE_REVISION.code) || hasErrorCode(error, 'not_found');
      if (hasChanged && drafts.getDraft(bookingId).base) drafts.markConflict(bookingId);
      // If only the reply was lost, the booking now holds the shared prescription.
      void refreshBooking(queryClient, bookingId);
    },
  });
}

export function useDiscardDraft(bookingId: string) {
  const { api, drafts, queryClient } = useAccount();
  return useMutation({
    async mutationFn() {
      // An unanswered save may have created or changed the server's draft.
      if (drafts.getDraft(bookingId).pendingSave) await drafts.flushDraft(bookingId);
      const draft = drafts.getDraft(bookingId);
      drafts.cancelSave(bookingId);
      if (!draft.base) return;
      const { id, revision } = draft.base;
      try {
        await api.callRoute(prescriptionRoutes.discardDraft, {
          params: { id },
          body: { revision },
        });
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
    },
    onSuccess() {
      updateCachedPrescriptions(queryClient, bookingId, (prescriptions) =>
        prescriptions.filter(({ state }) => state !== 'draft'),
      );
      drafts.removeDraft(bookingId);
    },
    onError() {
      drafts.scheduleSave(bookingId);
      void refreshBooking(queryClient, bookingId);
    },
  });
}

export function useVoidPrescription(id: string) {
  const account = useAccount();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (body: { reason: string }) =>
      account.api.callRoute(prescriptionRoutes.void, { params: { id }, body }),
    onSuccess: (prescription) => applyPrescriptionChange(account, prescription),
  });
}
