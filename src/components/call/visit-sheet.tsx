import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { formatPatient } from '@loupe/domain/patients/format';
import { formatTimeRange } from '@loupe/domain/time/format';

import { AllergyTag } from '@/components/bookings/booking-tags';
import { PrivateNotesField } from '@/components/bookings/private-notes';
import { PhotoGrid } from '@/components/photos/photo-grid';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

/** What the patient sent, and the private notes, without leaving the call. */
export function VisitSheet({ booking, onClose }: { booking: BookingDetail; onClose: () => void }) {
  const { patient, slot, concern, photoUrls } = booking;
  return (
    <Sheet
      title={formatPatient(patient)}
      subtitle={formatTimeRange(slot.start, slot.end)}
      onClose={onClose}
    >
      <Text>{concern}</Text>
      <PhotoGrid urls={photoUrls} />
      <Row>
        <AllergyTag patient={patient} />
      </Row>
      <PrivateNotesField booking={booking} />
    </Sheet>
  );
}
