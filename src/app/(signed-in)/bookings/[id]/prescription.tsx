import { useLocalSearchParams } from 'expo-router';

import { BookingLoader } from '@/components/prescriptions/booking-loader';
import { BookingPrescriptionScreen } from '@/components/prescriptions/booking-prescription-screen';

export default function BookingPrescriptionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BookingLoader bookingId={id}>
      {(booking) => <BookingPrescriptionScreen key={id} booking={booking} />}
    </BookingLoader>
  );
}
