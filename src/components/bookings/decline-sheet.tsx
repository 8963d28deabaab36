import { formatSlot } from '@loupe/domain/bookings/format';
import { checkDecline } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatShortName } from '@loupe/domain/patients/format';

import { ReasonSheet } from '@/components/ui/reason-sheet';
import { useDeclineBooking } from '@/data/bookings/actions';
import { useOfflineRefusal } from '@/data/network';
import { useClock, useToday } from '@/hooks/use-clock';

const COMMON_REASONS = [
  'Not available at this time',
  'Needs an in-person examination',
  'Outside my specialty',
];

export function DeclineSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const today = useToday();
  const decline = useDeclineBooking(booking.id);
  const refusal = useClock(({ now }) => checkDecline(booking, now));
  const offlineRefusal = useOfflineRefusal('decline this request');
  return (
    <ReasonSheet
      title={`Decline ${formatShortName(booking.patient)}'s request`}
      subtitle={formatSlot(booking, today)}
      commonReasons={COMMON_REASONS}
      hint="The patient sees this reason and is refunded in full."
      submitLabel="Decline and refund"
      refusal={refusal ?? offlineRefusal}
      mutation={decline}
      onSubmit={(reason) => decline.mutate({ reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
