import type { Prescription, PrescriptionState } from '@loupe/domain/prescriptions/schemas';
import { formatTime } from '@loupe/domain/time/format';
import { router } from 'expo-router';

import { Avatar } from '@/components/ui/avatar';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

const STATE_NOTES: Partial<Record<PrescriptionState, string>> = {
  replaced: 'Replaced by a correction',
  void: 'Voided',
};

type PrescriptionLineProps = { prescription: Prescription; sharedAt: string };

export function PrescriptionLine({ prescription, sharedAt }: PrescriptionLineProps) {
  const { id, state, diagnosis, replacesId } = prescription;
  const details = [formatTime(sharedAt), STATE_NOTES[state] ?? diagnosis];
  return (
    <ListCard>
      <ListRow
        title={replacesId ? 'Correction shared' : 'Prescription shared'}
        subtitle={details.filter(Boolean).join(' · ')}
        maxSubtitleLines={2}
        leading={
          <Avatar icon="document-text-outline" tone={state === 'current' ? 'accent' : 'neutral'} />
        }
        onPress={() => router.navigate(`/prescriptions/${id}`)}
      />
    </ListCard>
  );
}
