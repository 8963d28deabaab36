import { useLocalSearchParams } from 'expo-router';

import { BookingLoader } from '@/components/bookings/booking-loader';
import { CallScreen } from '@/components/call/call-screen';

export default function CallRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BookingLoader id={id} title="Video call" skeleton={['hero']}>
      {(booking) => <CallScreen booking={booking} />}
    </BookingLoader>
  );
}
