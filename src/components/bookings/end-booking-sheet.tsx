import { formatSlot } from '@loupe/domain/bookings/format';
import { checkCancel, checkDecline } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatShortName } from '@loupe/domain/patients/format';

import { ReasonSheet } from '@/components/ui/reason-sheet';
import { useEndBooking } from '@/data/bookings/actions';
import { useOfflineRefusal } from '@/data/network';
import { useClock, useToday } from '@/hooks/use-clock';

const ACTIONS = {
  decline: {
    checkAction: checkDecline,
    formatTitle: (name: string) => `Decline ${name}'s request`,
    submitLabel: 'Decline and refund',
    commonReasons: [
      'Not available at this time',
      'Needs an in-person examination',
      'Outside my specialty',
    ],
  },
  cancel: {
    checkAction: (booking: Booking, now: number) => checkCancel(booking, 'practitioner', now),
    formatTitle: (name: string) => `Cancel ${name}'s visit`,
    submitLabel: 'Cancel visit and refund',
    commonReasons: [
      'I have an emergency',
      'I am unwell',
      'We could not connect',
      'Needs an in-person examination',
    ],
  },
};

type EndBookingSheetProps = { booking: Booking; action: keyof typeof ACTIONS; onClose: () => void };

/** Declines a request or cancels a visit. Both need a reason, and both refund the patient. */
export function EndBookingSheet({ booking, action, onClose }: EndBookingSheetProps) {
  const { checkAction, formatTitle, submitLabel, commonReasons } = ACTIONS[action];
  const today = useToday();
  const mutation = useEndBooking(booking.id, action);
  const refusal = useClock(({ now }) => checkAction(booking, now));
  const offlineRefusal = useOfflineRefusal(`${action} it`);
  return (
    <ReasonSheet
      title={formatTitle(formatShortName(booking.patient))}
      subtitle={formatSlot(booking, today)}
      commonReasons={commonReasons}
      hint="The patient sees this reason and is refunded in full."
      submitLabel={submitLabel}
      refusal={refusal ?? offlineRefusal}
      mutation={mutation}
      onSubmit={(reason) => mutation.mutate({ reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
