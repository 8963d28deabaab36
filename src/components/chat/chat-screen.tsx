import { getFollowUpEnd } from '@loupe/domain/bookings/lifecycle';
import type { Booking, BookingDetail } from '@loupe/domain/bookings/schemas';
import { checkSendMessage } from '@loupe/domain/chat/rules';
import { formatPatient } from '@loupe/domain/patients/format';
import { formatDayAndTime, formatDuration } from '@loupe/domain/time/format';

import { StackScreen } from '@/components/ui/stack-screen';
import type { ClockReading } from '@/data/server-clock';
import { useClock } from '@/hooks/use-clock';

import { ClosedNotice } from './closed-notice';
import { Composer } from './composer';
import { HeaderAction } from './header-action';
import { Thread } from './thread';

export function ChatScreen({ booking }: { booking: BookingDetail }) {
  const refusal = useClock(({ now }) => checkSendMessage(booking, now));
  const subtitle = useClock((clock) => formatSubtitle(booking, clock));
  const footer = refusal ? (
    <ClosedNotice channelId={booking.chatChannelId} refusal={refusal} />
  ) : (
    <Composer booking={booking} />
  );

  return (
    <StackScreen
      title={formatPatient(booking.patient)}
      subtitle={subtitle}
      actions={<HeaderAction booking={booking} />}
      footer={footer}
    >
      <Thread booking={booking} canSend={!refusal} />
    </StackScreen>
  );
}

function formatSubtitle(booking: Booking, { now, today }: ClockReading): string {
  const followUpEnd = getFollowUpEnd(booking);
  return followUpEnd !== null && now < followUpEnd
    ? `Chat closes in ${formatDuration(followUpEnd - now)}`
    : `Visit: ${formatDayAndTime(booking.slot.start, today)}`;
}
