import { addTreatment, checkContentLimits } from '@loupe/domain/prescriptions/editing';
import type {
  Prescription,
  PrescriptionContent,
  Template,
} from '@loupe/domain/prescriptions/schemas';
import { useState } from 'react';

import { useAccount } from '@/data/account-context';
import { useDraft, useDraftActions } from '@/data/prescriptions/draft-hooks';

type Addition = { message: string; before: PrescriptionContent; after: PrescriptionContent };

/** Adds a template or the patient's last prescription to the draft. `undo` suits `UndoNotice`. */
export function useApplyTreatment(bookingId: string) {
  const { banners } = useAccount();
  const { getContent, changeContent } = useDraftActions(bookingId);
  const [addition, setAddition] = useState<Addition | null>(null);
  // After a further edit, restoring `before` would lose that edit.
  const canUndo = useDraft(bookingId, ({ content }) => content === addition?.after);

  function applyTreatment(source: Template | Prescription) {
    const before = getContent();
    const merged = addTreatment(before, source);
    const refusal = checkContentLimits(merged);
    if (refusal) {
      return banners.showBanner({ tone: 'bad', title: "That doesn't fit.", body: refusal.message });
    }
    changeContent(merged);
    const message = 'name' in source ? `Added “${source.name}”.` : 'Added the last prescription.';
    setAddition({ message, before, after: getContent() });
  }

  const undo =
    addition && canUndo
      ? { message: addition.message, onUndo: () => changeContent(addition.before) }
      : null;
  return { applyTreatment, undo };
}
