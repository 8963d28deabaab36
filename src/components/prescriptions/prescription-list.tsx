import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import { router } from 'expo-router';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

import { StateTag } from './state-tag';

type PrescriptionListProps = { booking: { id: string; prescriptions: Prescription[] } };

/** A booking's draft and shared versions. Renders nothing when it has none. */
export function PrescriptionList({ booking }: PrescriptionListProps) {
  if (booking.prescriptions.length === 0) return null;
  return (
    <ListCard>
      {booking.prescriptions.map(({ id, state, diagnosis }) => (
        <ListRow
          key={id}
          title="Prescription"
          subtitle={diagnosis}
          trailing={<StateTag state={state} />}
          onPress={() =>
            router.push(
              state === 'draft' ? `/bookings/${booking.id}/prescription` : `/prescriptions/${id}`,
            )
          }
        />
      ))}
    </ListCard>
  );
}
