import { checkAccept, checkDecline } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { RefusalNote } from '@/components/ui/refusal-note';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { useAcceptBooking } from '@/data/bookings';
import { useOfflineRefusal } from '@/data/network';
import { useProfile } from '@/data/profile';
import { useClock } from '@/hooks/use-clock';

import { DeclineForm } from './decline-form';

export function RequestActions({ booking }: { booking: Booking }) {
  const { status } = useProfile();
  const [isDeclining, setIsDeclining] = useState(false);
  const accept = useAcceptBooking(booking.id);
  const offlineRefusal = useOfflineRefusal('answer this request');
  const acceptRefusal = useClock(({ now }) => checkAccept(booking, status, now)) ?? offlineRefusal;
  const declineRefusal = useClock(({ now }) => checkDecline(booking, now)) ?? offlineRefusal;
  const closeSheet = () => setIsDeclining(false);

  return (
    <Column gap="sm">
      <RefusalNote refusal={acceptRefusal} />
      <Row wrap>
        <Button
          label="Decline"
          variant="secondary"
          size="compact"
          fill
          disabled={declineRefusal !== null}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label="Accept"
          size="compact"
          fill
          disabled={acceptRefusal !== null}
          isLoading={accept.isPending}
          onPress={accept.mutate}
        />
      </Row>
      {isDeclining && (
        <Sheet title="Decline request" hasForm onClose={closeSheet}>
          <DeclineForm booking={booking} onDeclined={closeSheet} />
        </Sheet>
      )}
    </Column>
  );
}
