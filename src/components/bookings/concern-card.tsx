import type { Booking } from '@loupe/domain/bookings/schemas';

import { PhotoGrid } from '@/components/photos/photo-grid';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { AllergyTag, StatusTag } from './booking-tags';

export function ConcernCard({ booking }: { booking: Booking }) {
  return (
    <Card>
      <Heading title="Concern" variant="subheading" trailing={<StatusTag booking={booking} />} />
      <Text selectable>{booking.concern}</Text>
      <PhotoGrid urls={booking.photoUrls} />
      <Row>
        <AllergyTag patient={booking.patient} />
      </Row>
    </Card>
  );
}
