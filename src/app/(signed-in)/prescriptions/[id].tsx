import { useLocalSearchParams } from 'expo-router';

import { BookingLoader } from '@/components/bookings/booking-loader';
import { FallbackScreen } from '@/components/bookings/fallback-screen';
import { SharedPrescriptionScreen } from '@/components/prescriptions/document/shared-prescription-screen';
import { usePrescription } from '@/data/prescriptions/queries';

export default function PrescriptionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePrescription(id);
  const prescription = query.data;
  if (!prescription) {
    return <FallbackScreen title="Prescription" query={query} skeleton={['text', 'text']} />;
  }

  return (
    <BookingLoader id={prescription.bookingId} title="Prescription">
      {(booking) => (
        <SharedPrescriptionScreen
          booking={booking}
          // The socket keeps the booking's copy up to date.
          prescription={booking.prescriptions.find((other) => other.id === id) ?? prescription}
        />
      )}
    </BookingLoader>
  );
}
