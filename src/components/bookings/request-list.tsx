import type { Booking } from '@loupe/domain/bookings/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Column } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';
import { useRequests } from '@/data/bookings/queries';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { AcceptingNotice } from './accepting-notice';
import { BookingCard } from './booking-card';
import { EndBookingSheet } from './end-booking-sheet';
import { RequestActions } from './request-actions';

const TAP_GUARD_MS = 400;

export function RequestList() {
  const { query, requests } = useRequests();
  const [decliningBooking, setDecliningBooking] = useState<Booking | null>(null);
  // When a card leaves or arrives, another patient's Accept button moves under the user's thumb.
  const hasJustShifted = useDebouncedValue(requests?.length, TAP_GUARD_MS) !== requests?.length;

  return (
    <Column fill>
      <PagedList
        query={query}
        data={requests}
        renderItem={({ item }) => (
          <BookingCard booking={item}>
            <RequestActions
              key={item.id}
              booking={item}
              size="compact"
              onDecline={() => setDecliningBooking(item)}
            />
          </BookingCard>
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No requests to answer"
            message="When a patient books one of your slots, it appears here with the time left to answer."
          >
            <TextButton label="Check your hours" onPress={() => router.navigate('/availability')} />
          </EmptyState>
        }
      />
      <AcceptingNotice />
      {hasJustShifted && <Column collapsable={false} style={StyleSheet.absoluteFill} />}
      {decliningBooking && (
        <EndBookingSheet
          action="decline"
          booking={decliningBooking}
          onClose={() => setDecliningBooking(null)}
        />
      )}
    </Column>
  );
}
