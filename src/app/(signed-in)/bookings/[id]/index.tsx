import { useLocalSearchParams } from 'expo-router';

import { BookingScreen } from '@/components/bookings/booking-screen';

export default function BookingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The key closes an open sheet when a link replaces the booking on this screen.
  return <BookingScreen key={id} id={id} />;
}
