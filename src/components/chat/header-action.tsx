import { checkJoin } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { colors } from '@/constants/theme';
import { useClock } from '@/hooks/use-clock';

const CALL_ROUTE_NAME = 'bookings/[id]/call';

type RouteParams = { [CALL_ROUTE_NAME]: { id: string } };

/** Leads to the call if the chat is open over it, and otherwise to the booking. */
export function HeaderAction({ booking }: { booking: Booking }) {
  const canJoin = useClock(({ now }) => !checkJoin(booking, now));
  const isCallOpen = useNavigationState<RouteParams, boolean>(({ routes }) =>
    routes.some(({ name, params }) => name === CALL_ROUTE_NAME && params.id === booking.id),
  );
  if (isCallOpen && canJoin) {
    return (
      <IconButton
        icon="videocam"
        label="Return to call"
        onPress={() => router.dismissTo(`/bookings/${booking.id}/call`)}
        style={styles.callButton}
      />
    );
  }

  // A notification opens the chat directly, so Back does not always lead to the booking.
  const openBooking = () => router.dismissTo(`/bookings/${booking.id}`);
  return <IconButton icon="reader-outline" label="Open booking" onPress={openBooking} />;
}

const styles = StyleSheet.create({
  callButton: { borderWidth: 2, borderColor: colors.good, backgroundColor: colors.goodFill },
});
