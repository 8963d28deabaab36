import { describeOutcome, formatSlot, formatVisitNumber } from '@loupe/domain/bookings/format';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatPatient } from '@loupe/domain/patients/format';
import { formatCount } from '@loupe/domain/text/plural';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { NotSentTag } from '@/components/chat/not-sent-tag';
import { UnreadTag } from '@/components/chat/unread-tag';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/split-row';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useToday } from '@/hooks/use-clock';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { StatusTag } from './booking-tags';

/** Opens the booking. `children` are the buttons under it. */
export function BookingCard({ booking, children }: PropsWithChildren<{ booking: Booking }>) {
  const { id, patient, feeMinor, photoUrls, earlierVisitCount } = booking;
  const today = useToday();
  const formatAmount = useMoneyFormatter();
  const isTextLarge = useIsTextLarge();
  const outcome = describeOutcome(booking);
  const diagnosis = booking.prescriptionSummary?.diagnosis;

  return (
    <Card>
      <Touchable onPress={() => router.navigate(`/bookings/${id}`)}>
        <Column gap="md">
          <Row gap="md">
            {!isTextLarge && <Avatar name={patient.firstName} />}
            <Column fill>
              <SplitRow trailing={<Text variant="subheading">{formatAmount(feeMinor)}</Text>}>
                <Text variant="subheading">{formatPatient(patient)}</Text>
              </SplitRow>
              <Text variant="small" color="secondaryText">
                {formatSlot(booking, today)}
              </Text>
            </Column>
          </Row>
          <Text numberOfLines={2}>{booking.concern}</Text>
          {outcome && (
            <Text variant="small" color="secondaryText" numberOfLines={3}>
              {outcome.title}. {outcome.reason}
            </Text>
          )}
          <Row wrap>
            <StatusTag booking={booking} />
            {diagnosis ? (
              <Tag label={diagnosis} icon="document-text-outline" numberOfLines={1} />
            ) : null}
            {photoUrls.length > 0 && (
              <Tag label={formatCount(photoUrls.length, 'photo')} icon="image-outline" />
            )}
            {!outcome && (
              <Tag
                label={formatVisitNumber(earlierVisitCount)}
                icon={earlierVisitCount > 0 ? 'repeat' : undefined}
              />
            )}
            <UnreadTag bookingId={id} />
            <NotSentTag channelId={booking.chatChannelId} />
          </Row>
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}
