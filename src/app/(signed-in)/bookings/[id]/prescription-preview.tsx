import { useLocalSearchParams } from 'expo-router';

import { BookingLoader } from '@/components/bookings/booking-loader';
import { PreviewScreen } from '@/components/prescriptions/document/preview-screen';

export default function PrescriptionPreviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BookingLoader id={id} title="Preview">
      {(booking) => <PreviewScreen booking={booking} />}
    </BookingLoader>
  );
}
