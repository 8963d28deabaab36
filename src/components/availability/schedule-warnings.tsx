import type { ScheduleWarning } from '@loupe/domain/availability/schemas';
import { isolateName } from '@loupe/domain/patients/format';
import { formatCount } from '@loupe/domain/text/plural';
import { formatTimeRange, formatWeekdayAndDate } from '@loupe/domain/time/format';
import { router } from 'expo-router';
import { useState } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';

/** The bookings that the schedule no longer covers. Their list opens when an edit adds to it. */
export function ScheduleWarnings({ warnings }: { warnings: ScheduleWarning[] }) {
  const bookingIds = warnings.map(({ bookingId }) => bookingId);
  const [dismissedIds, setDismissedIds] = useState(bookingIds);
  // A booking that is covered again is listed anew if a later edit uncovers it.
  const currentDismissedIds = dismissedIds.filter((id) => bookingIds.includes(id));
  if (currentDismissedIds.length < dismissedIds.length) setDismissedIds(currentDismissedIds);
  if (warnings.length === 0) return null;

  const isListOpen = bookingIds.some((id) => !dismissedIds.includes(id));
  const closeList = () => setDismissedIds(bookingIds);

  function openBooking(id: string) {
    closeList();
    router.navigate(`/bookings/${id}`);
  }

  return (
    <>
      <Notice
        tone="caution"
        icon="warning"
        title={`${formatCount(warnings.length, 'booking is', 'bookings are')} outside your hours`}
      >
        <TextButton label="See the list" onPress={() => setDismissedIds([])} />
      </Notice>
      {isListOpen && (
        <Sheet
          title="These bookings still stand"
          subtitle="Open one to cancel or decline it."
          onClose={closeList}
        >
          <Column>
            {warnings.map(({ bookingId, patientName, start, end, state }) => (
              <ListRow
                key={bookingId}
                leading={<Avatar name={patientName} />}
                title={isolateName(patientName) + (state === 'held' ? ' (request)' : '')}
                subtitle={`${formatWeekdayAndDate(start)}, ${formatTimeRange(start, end)}`}
                onPress={() => openBooking(bookingId)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
