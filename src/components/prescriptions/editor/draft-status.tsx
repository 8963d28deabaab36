import { View } from 'react-native';

import { type SaveStatus, SaveStatusTag } from '@/components/ui/save-status-tag';
import { useIsOnline } from '@/data/network';
import { useDraft } from '@/data/prescriptions/draft-hooks';
import { isUnsent, type LocalDraft } from '@/data/prescriptions/draft-store';

function getSaveStatus(draft: LocalDraft, isOnline: boolean): SaveStatus | null {
  if (!isUnsent(draft)) return draft.base && 'saved';
  // A save that stays pending after it failed is being retried.
  if (draft.refusal && !draft.pendingSave) return 'refused';
  return isOnline && !draft.refusal ? 'saving' : 'local';
}

export function DraftStatus({ bookingId }: { bookingId: string }) {
  const isOnline = useIsOnline();
  const status = useDraft(bookingId, (draft) => getSaveStatus(draft, isOnline));
  return <View role="status">{status && <SaveStatusTag status={status} />}</View>;
}
