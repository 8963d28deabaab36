import { useLocalSearchParams } from 'expo-router';

import { BookingLoader } from '@/components/bookings/booking-loader';
import { BookingPrescriptionScreen } from '@/components/prescriptions/booking-prescription-screen';

export default function BookingPrescriptionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BookingLoader id={id} title="Prescription" skeleton={['field', 'field', 'list', 'field']}>
      {(booking) => <BookingPrescriptionScreen booking={booking} />}
    </BookingLoader>
  );
}
