import type { Booking } from '@loupe/domain/bookings/schemas';
import { getChatPath } from '@loupe/domain/chat/routes';
import { router } from 'expo-router';

import { Button } from '@/components/ui/button';

/** Chat is how to reach a patient who is not in the call. */
export function MessageButton({ booking }: { booking: Booking }) {
  return (
    <Button
      label="Send a message"
      variant="secondary"
      icon="chatbubble-outline"
      onPress={() => router.navigate(getChatPath(booking.id))}
    />
  );
}
