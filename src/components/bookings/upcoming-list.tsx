import { getMainAction } from '@loupe/domain/bookings/next-step';
import { checkJoin } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { formatRelativeDay } from '@loupe/domain/time/format';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { PagedList } from '@/components/ui/paged-list';
import { Column } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';
import { useUpcomingVisits } from '@/data/bookings/queries';
import { useOfflineRefusal } from '@/data/network';
import { useClock, useToday } from '@/hooks/use-clock';

import { BookingCard } from './booking-card';
import { CancelDaySheet } from './cancel-day-sheet';
import { CompleteDialog } from './complete-dialog';

export function UpcomingList() {
  const query = useUpcomingVisits();
  const today = useToday();
  const [isCancellingDay, setIsCancellingDay] = useState(false);
  const [completingVisit, setCompletingVisit] = useState<Booking | null>(null);
  const visits = query.data;
  const cancelDayButton = (
    <TextButton label="Cancel the rest of today" onPress={() => setIsCancellingDay(true)} />
  );

  return (
    <>
      <PagedList
        query={query}
        data={visits}
        renderItem={({ item, index }) => (
          <Column gap="sm">
            {isFirstOfDay(item, visits?.[index - 1]) && (
              <Heading
                title={formatRelativeDay(item.slot.start, today)}
                trailing={getInstantDate(item.slot.start) === today && cancelDayButton}
              />
            )}
            <BookingCard booking={item}>
              {getMainAction(item) === 'complete' ? (
                <CompleteShortcut booking={item} onPress={() => setCompletingVisit(item)} />
              ) : (
                <JoinShortcut booking={item} />
              )}
            </BookingCard>
          </Column>
        )}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title="No upcoming visits"
            message="The requests that you accept appear here, with the next visit first."
          />
        }
      />
      {isCancellingDay && <CancelDaySheet onClose={() => setIsCancellingDay(false)} />}
      {completingVisit && (
        <CompleteDialog booking={completingVisit} onClose={() => setCompletingVisit(null)} />
      )}
    </>
  );
}

function isFirstOfDay(visit: Booking, previousVisit: Booking | undefined): boolean {
  return (
    !previousVisit || getInstantDate(previousVisit.slot.start) !== getInstantDate(visit.slot.start)
  );
}

/** Shown only while the call is open. */
function JoinShortcut({ booking }: { booking: Booking }) {
  const isOpen = useClock(({ now }) => checkJoin(booking, now) === null);
  const offlineRefusal = useOfflineRefusal('join the call');
  if (!isOpen) return null;
  return (
    <Button
      label="Join call"
      accessibilityLabel={`Join call with ${booking.patient.firstName}`}
      icon="videocam"
      size="compact"
      variant={booking.isPatientWaiting ? 'primary' : 'tinted'}
      refusal={offlineRefusal}
      onPress={() => router.navigate(`/bookings/${booking.id}/call`)}
    />
  );
}

function CompleteShortcut({ booking, onPress }: { booking: Booking; onPress: () => void }) {
  return (
    <Button
      label="Mark complete"
      accessibilityLabel={`Mark complete: ${booking.patient.firstName}'s visit`}
      size="compact"
      variant="tinted"
      refusal={useOfflineRefusal('complete this visit')}
      onPress={onPress}
    />
  );
}
