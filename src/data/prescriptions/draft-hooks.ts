import type { MedicineLine, PrescriptionContent } from '@loupe/domain/prescriptions/schemas';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../account-context';
import { BLANK_DRAFT, type LocalDraft } from './draft-store';
import type { BookingPrescriptions } from './drafts';

/** The component renders again only when the selected value changes. */
export function useDraft<Value>(bookingId: string, selector: (draft: LocalDraft) => Value): Value {
  return useStore(useAccount().drafts.store, (drafts) =>
    selector(drafts[bookingId] ?? BLANK_DRAFT),
  );
}

/** Keeps the phone's draft in step with `booking`, and returns whether there is a draft. */
export function useReconciledDraft({ id, prescriptions }: BookingPrescriptions): boolean {
  const { drafts } = useAccount();
  useLayoutEffect(() => drafts.reconcileDraft(id), [drafts, id, prescriptions]);
  return useDraft(id, (draft) => draft !== BLANK_DRAFT);
}

export function useDraftActions(bookingId: string) {
  const { drafts } = useAccount();
  return {
    getContent: () => drafts.getDraft(bookingId).content,
    changeContent: (change: Partial<PrescriptionContent>) =>
      drafts.editDraft(bookingId, () => change),
    updateLines: (update: (lines: MedicineLine[]) => MedicineLine[]) =>
      drafts.editDraft(bookingId, ({ medicines }) => ({ medicines: update(medicines) })),
  };
}
