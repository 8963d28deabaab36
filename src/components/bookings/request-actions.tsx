import { checkAccept, checkDecline } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';

import { Button, type ButtonProps } from '@/components/ui/button';
import { RefusalNote } from '@/components/ui/refusal-note';
import { Column, Row } from '@/components/ui/stack';
import { useAcceptBooking, useAcceptingIds } from '@/data/bookings/actions';
import { useOfflineRefusal } from '@/data/network';
import { useProfile } from '@/data/profile';
import { useClock } from '@/hooks/use-clock';

type RequestActionsProps = { booking: Booking; size?: ButtonProps['size']; onDecline: () => void };

export function RequestActions({ booking, size, onDecline }: RequestActionsProps) {
  const { status } = useProfile();
  const accept = useAcceptBooking();
  const isAccepting = useAcceptingIds().includes(booking.id);
  const offlineRefusal = useOfflineRefusal('answer this request');
  const acceptRefusal = useClock(({ now }) => checkAccept(booking, status, now)) ?? offlineRefusal;
  const declineRefusal = useClock(({ now }) => checkDecline(booking, now)) ?? offlineRefusal;
  const { firstName } = booking.patient;

  return (
    <Column gap="sm">
      <RefusalNote refusal={acceptRefusal} />
      <Row wrap>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${firstName}'s request`}
          variant="secondary"
          size={size}
          fill
          disabled={declineRefusal !== null || isAccepting}
          onPress={onDecline}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${firstName}'s request`}
          size={size}
          fill
          disabled={acceptRefusal !== null}
          isLoading={isAccepting}
          onPress={() => accept.mutate(booking)}
        />
      </Row>
    </Column>
  );
}
