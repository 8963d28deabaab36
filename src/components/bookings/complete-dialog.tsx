import { FOLLOW_UP_PERIOD_MS } from '@loupe/domain/bookings/lifecycle';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatDuration } from '@loupe/domain/time/format';
import { router } from 'expo-router';

import { Dialog } from '@/components/ui/dialog';
import { useCompleteBooking } from '@/data/bookings/actions';
import { useOfflineRefusal } from '@/data/network';

const QUESTIONS = {
  met: {
    title: 'Mark this visit complete?',
    message: `Your earning is added to your wallet, and chat stays open for ${formatDuration(FOLLOW_UP_PERIOD_MS)}.`,
    confirmLabel: 'Mark complete',
    cancelLabel: 'Not yet',
  },
  neverMet: {
    title: 'Was this visit held another way?',
    message:
      'You and the patient were never in the call together. Complete the visit only if you held it, ' +
      'for example by phone or chat. The timeline will say so.',
    confirmLabel: 'Yes, mark complete',
    cancelLabel: 'No, go back',
  },
};

/** Confirms Mark complete, then opens the prescription editor unless one has been shared. */
export function CompleteDialog({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const complete = useCompleteBooking(booking.id);
  const offlineRefusal = useOfflineRefusal('complete this visit');
  const { confirmLabel, ...question } = QUESTIONS[booking.attendance.met ? 'met' : 'neverMet'];

  function handleSuccess({ id, prescriptionSummary }: Booking) {
    onClose();
    if (!prescriptionSummary) router.navigate(`/bookings/${id}/prescription`);
  }

  return (
    <Dialog
      {...question}
      confirmButton={{
        label: confirmLabel,
        refusal: offlineRefusal,
        isLoading: complete.isPending,
        onPress: () => complete.mutate(undefined, { onSuccess: handleSuccess, onError: onClose }),
      }}
      onCancel={onClose}
    />
  );
}
