import { formatSlot } from '@loupe/domain/bookings/format';
import { checkCancel } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatShortName } from '@loupe/domain/patients/format';

import { ReasonSheet } from '@/components/ui/reason-sheet';
import { useCancelBooking } from '@/data/bookings/actions';
import { useOfflineRefusal } from '@/data/network';
import { useClock, useToday } from '@/hooks/use-clock';

const COMMON_REASONS = [
  'I have an emergency',
  'I am unwell',
  'We could not connect',
  'Needs an in-person examination',
];

export function CancelSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const today = useToday();
  const cancel = useCancelBooking(booking.id);
  const refusal = useClock(({ now }) => checkCancel(booking, 'practitioner', now));
  const offlineRefusal = useOfflineRefusal('cancel this visit');
  return (
    <ReasonSheet
      title={`Cancel ${formatShortName(booking.patient)}'s visit`}
      subtitle={formatSlot(booking, today)}
      commonReasons={COMMON_REASONS}
      hint="The patient sees this reason and is refunded in full."
      submitLabel="Cancel visit and refund"
      refusal={refusal ?? offlineRefusal}
      mutation={cancel}
      onSubmit={(reason) => cancel.mutate({ reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
