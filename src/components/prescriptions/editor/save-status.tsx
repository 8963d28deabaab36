import { View } from 'react-native';

import { Tag, type TagProps } from '@/components/ui/tag';
import { useIsOnline } from '@/data/network';
import { useDraft } from '@/data/prescriptions/draft-hooks';
import { isUnsent, type LocalDraft } from '@/data/prescriptions/draft-store';

const STATUS_TAGS = {
  saved: { label: 'Saved', tone: 'good', icon: 'checkmark' },
  saving: { label: 'Saving…' },
  local: { label: 'On phone', tone: 'caution', icon: 'checkmark' },
  refused: { label: 'Not synced', tone: 'bad' },
} satisfies Record<string, TagProps>;

function getStatusTag(draft: LocalDraft, isOnline: boolean): TagProps | null {
  if (!isUnsent(draft)) return draft.base && STATUS_TAGS.saved;
  // A save that stays pending after it failed is being retried.
  if (draft.refusal && !draft.pendingSave) return STATUS_TAGS.refused;
  return isOnline && !draft.refusal ? STATUS_TAGS.saving : STATUS_TAGS.local;
}

export function SaveStatus({ bookingId }: { bookingId: string }) {
  const isOnline = useIsOnline();
  const tag = useDraft(bookingId, (draft) => getStatusTag(draft, isOnline));
  return <View role="status">{tag && <Tag {...tag} />}</View>;
}
