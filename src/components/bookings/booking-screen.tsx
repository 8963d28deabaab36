import { formatSlot } from '@loupe/domain/bookings/format';
import { checkCancel } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { checkOpenChat } from '@loupe/domain/chat/rules';
import { formatPatient } from '@loupe/domain/patients/format';
import { useState } from 'react';

import { PrescriptionList } from '@/components/prescriptions/prescription-list';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useBooking, useListedBooking } from '@/data/bookings/queries';
import { useClock, useToday } from '@/hooks/use-clock';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { BookingMenu } from './booking-menu';
import { CancelDaySheet } from './cancel-day-sheet';
import { CompleteDialog } from './complete-dialog';
import { ConcernCard } from './concern-card';
import { DeadlineNotice } from './deadline-notice';
import { EarlierVisits } from './earlier-visits';
import { EndBookingSheet } from './end-booking-sheet';
import { FallbackScreen, isVisitLocked } from './fallback-screen';
import { OutcomeNotice } from './outcome-notice';
import { PrivateNotesCard } from './private-notes';
import { RequestActions } from './request-actions';
import { TimelineCard } from './timeline-card';
import { MainVisitActions, OtherVisitActions } from './visit-actions';

type Overlay = 'menu' | 'decline' | 'cancel' | 'cancelDay' | 'complete';

export function BookingScreen({ id }: { id: string }) {
  const query = useBooking(id);
  const listedBooking = useListedBooking(id);
  const booking = query.data ?? listedBooking;
  if (!booking || isVisitLocked(query)) {
    return <FallbackScreen title="Booking" query={query} skeleton={['text', 'field', 'text']} />;
  }
  return <LoadedBookingScreen booking={booking} query={query} />;
}

type LoadedBookingScreenProps = { booking: Booking; query: ReturnType<typeof useBooking> };

function LoadedBookingScreen({ booking, query }: LoadedBookingScreenProps) {
  const today = useToday();
  const formatAmount = useMoneyFormatter();
  const canCancel = useClock(({ now }) => checkCancel(booking, 'practitioner', now) === null);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);
  const confirmCompletion = () => setOverlay('complete');

  function renderFooter() {
    if (booking.status === 'requested') {
      return <RequestActions booking={booking} onDecline={() => setOverlay('decline')} />;
    }
    // A request that ended without being accepted has no chat, and nothing else to do.
    if (checkOpenChat(booking)) return null;
    return <MainVisitActions booking={booking} onComplete={confirmCompletion} />;
  }

  return (
    <StackScreen
      title={formatPatient(booking.patient)}
      subtitle={`${formatSlot(booking, today)} · ${formatAmount(booking.feeMinor)}`}
      actions={
        canCancel && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            onPress={() => setOverlay('menu')}
          />
        )
      }
      footer={renderFooter()}
    >
      <ScrollBody onRefresh={query.refetch}>
        <OutcomeNotice booking={booking} />
        <DeadlineNotice booking={booking} />
        <ConcernCard booking={booking} />
        <OtherVisitActions booking={booking} onComplete={confirmCompletion} />
        <QueryView query={query} skeleton={['text', 'text']}>
          {(detail) => (
            <>
              <PrescriptionList booking={detail} />
              <EarlierVisits booking={detail} />
              <PrivateNotesCard booking={detail} />
              <TimelineCard booking={detail} />
            </>
          )}
        </QueryView>
      </ScrollBody>
      {overlay === 'menu' && (
        <BookingMenu
          onCancelVisit={() => setOverlay('cancel')}
          onCancelDay={() => setOverlay('cancelDay')}
          onClose={closeOverlay}
        />
      )}
      {(overlay === 'decline' || overlay === 'cancel') && (
        <EndBookingSheet action={overlay} booking={booking} onClose={closeOverlay} />
      )}
      {overlay === 'cancelDay' && <CancelDaySheet onClose={closeOverlay} />}
      {overlay === 'complete' && <CompleteDialog booking={booking} onClose={closeOverlay} />}
    </StackScreen>
  );
}
