import { checkComplete } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';

import { Button } from '@/components/ui/button';
import { useCompleteBooking } from '@/data/bookings';
import { useOfflineRefusal } from '@/data/network';
import { useClock } from '@/hooks/use-clock';

export function CompleteButton({ booking }: { booking: Booking }) {
  const complete = useCompleteBooking(booking.id);
  const refusal = useClock(({ now }) => checkComplete(booking, now));
  const offlineRefusal = useOfflineRefusal('complete this visit');
  return (
    <Button
      label="Mark complete"
      refusal={refusal ?? offlineRefusal}
      isLoading={complete.isPending}
      onPress={complete.mutate}
    />
  );
}
