import type { PrescriptionState } from '@loupe/domain/prescriptions/schemas';

import { Tag, type TagProps } from '@/components/ui/tag';

const STATE_TAGS: Record<PrescriptionState, TagProps> = {
  draft: { label: 'Draft', tone: 'caution' },
  current: { label: 'Shared', tone: 'good', icon: 'checkmark' },
  replaced: { label: 'Replaced', tone: 'neutral' },
  void: { label: 'Void', tone: 'bad' },
};

export function StateTag({ state }: { state: PrescriptionState }) {
  return <Tag {...STATE_TAGS[state]} />;
}
