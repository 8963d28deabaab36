import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatPatient } from '@loupe/domain/patients/format';
import { formatRelativeDay, formatTimeRange } from '@loupe/domain/time/format';
import { router } from 'expo-router';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useToday } from '@/hooks/use-clock';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { RequestActions } from './request-actions';

export function BookingCard({ booking }: { booking: Booking }) {
  const { id, patient, slot } = booking;
  const today = useToday();
  const formatAmount = useMoneyFormatter();
  return (
    <Card>
      <Touchable onPress={() => router.push(`/bookings/${id}`)}>
        <Column gap="md">
          <Row gap="md">
            <Avatar name={patient.firstName} />
            <Column fill>
              <Text variant="subheading">{formatPatient(patient)}</Text>
              <Text variant="small" color="secondaryText">
                {formatRelativeDay(slot.start, today)}, {formatTimeRange(slot.start, slot.end)}
              </Text>
            </Column>
            <Text variant="subheading">{formatAmount(booking.feeMinor)}</Text>
          </Row>
          <Text numberOfLines={2}>{booking.concern}</Text>
        </Column>
      </Touchable>
      {booking.status === 'requested' && <RequestActions key={id} booking={booking} />}
    </Card>
  );
}
