import type { PrescriptionContent } from '@loupe/domain/prescriptions/schemas';
import { formatCount } from '@loupe/domain/text/plural';
import { formatDayAndTime } from '@loupe/domain/time/format';
import { router } from 'expo-router';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useDraft, useReconciledDraft } from '@/data/prescriptions/draft-hooks';
import type { BookingPrescriptions } from '@/data/prescriptions/drafts';
import { useToday } from '@/hooks/use-clock';

import { StateTag } from './state-tag';

function getTitle({ replacesId }: PrescriptionContent): string {
  return replacesId ? 'Correction' : 'Prescription';
}

function summarizeContent({ diagnosis, medicines }: PrescriptionContent): string {
  return [diagnosis.trim(), formatCount(medicines.length, 'medicine')].filter(Boolean).join(' · ');
}

/** A booking's draft and shared versions, newest first. Renders nothing when it has none. */
export function PrescriptionList({ booking }: { booking: BookingPrescriptions }) {
  const today = useToday();
  const hasDraft = useReconciledDraft(booking);
  if (!hasDraft && booking.prescriptions.length === 0) return null;
  return (
    <ListCard>
      {hasDraft && <DraftRow bookingId={booking.id} />}
      {[...booking.prescriptions]
        .reverse()
        .map(
          (prescription) =>
            prescription.sharedAt && (
              <ListRow
                key={prescription.id}
                title={getTitle(prescription)}
                subtitle={`${summarizeContent(prescription)}\n${formatDayAndTime(prescription.sharedAt, today)}`}
                detail={<StateTag state={prescription.state} />}
                onPress={() => router.push(`/prescriptions/${prescription.id}`)}
              />
            ),
        )}
    </ListCard>
  );
}

function DraftRow({ bookingId }: { bookingId: string }) {
  const title = useDraft(bookingId, ({ content }) => getTitle(content));
  const summary = useDraft(bookingId, ({ content }) => summarizeContent(content));
  return (
    <ListRow
      title={title}
      subtitle={summary}
      detail={<StateTag state="draft" />}
      onPress={() => router.push(`/bookings/${bookingId}/prescription`)}
    />
  );
}
