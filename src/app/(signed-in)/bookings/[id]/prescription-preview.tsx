import { useLocalSearchParams } from 'expo-router';

import { BookingLoader } from '@/components/prescriptions/booking-loader';
import { PreviewScreen } from '@/components/prescriptions/document/preview-screen';

export default function PrescriptionPreviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BookingLoader bookingId={id}>
      {(booking) => <PreviewScreen key={id} booking={booking} />}
    </BookingLoader>
  );
}
