import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { toContent } from '@loupe/domain/prescriptions/editing';
import { checkPrescribe } from '@loupe/domain/prescriptions/rules';
import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { useDraftActions, useReconciledDraft } from '@/data/prescriptions/draft-hooks';
import { useProfile } from '@/data/profile';
import { useClock } from '@/hooks/use-clock';

const COMMON_REASONS = ['Dose changed', 'Medicine changed', 'Not in stock', 'Typing mistake'];

type CorrectionButtonProps = { booking: BookingDetail; prescription: Prescription };

export function CorrectionButton({ booking, prescription }: CorrectionButtonProps) {
  const { status } = useProfile();
  const refusal = useClock(({ now }) => checkPrescribe(booking, status, now));
  const hasDraft = useReconciledDraft(booking);
  const { changeContent } = useDraftActions(booking.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openEditor = () => router.dismissTo(`/bookings/${booking.id}/prescription`);

  function startCorrection(correctionReason: string) {
    changeContent({ ...toContent(prescription), replacesId: prescription.id, correctionReason });
    setIsSheetOpen(false);
    openEditor();
  }

  return (
    <>
      <Button
        label={hasDraft ? 'Continue the correction' : 'Issue a correction'}
        variant="secondary"
        refusal={refusal}
        onPress={hasDraft ? openEditor : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title="Why is it being corrected?"
          subtitle="This one stays valid until you share the correction."
          commonReasons={COMMON_REASONS}
          hint={`${booking.patient.firstName} sees this on the new prescription.`}
          submitLabel="Start the correction"
          refusal={refusal}
          submitVariant="primary"
          onSubmit={startCorrection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
