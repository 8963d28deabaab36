import type { Booking } from '@loupe/domain/bookings/schemas';
import { getChatPath } from '@loupe/domain/chat/routes';
import type { UnreadCount } from '@loupe/domain/chat/schemas';
import { formatWeekdayDateAndTime } from '@loupe/domain/time/format';

import type { User } from '../auth/authenticate';
import { getBooking } from '../bookings/queries';
import type { Context } from '../context';
import { createNotification } from '../notifications/notifications';
import { markNotificationsRead } from '../notifications/read-state';
import { publishToPractitioner } from '../socket/publish';

export function getUnreadCounts({ db }: Context, practitionerId: string): Record<string, number> {
  const rows = db.getRows<UnreadCount>(
    `SELECT bookingId, COUNT(*) AS unreadCount FROM messages
     WHERE unreadBy = :practitionerId GROUP BY bookingId`,
    { practitionerId },
  );
  return Object.fromEntries(rows.map(({ bookingId, unreadCount }) => [bookingId, unreadCount]));
}

/** Messages after `sequence` stay unread, because the practitioner's app has not shown them. */
export function markMessagesRead(
  context: Context,
  practitioner: User,
  bookingId: string,
  sequence: number,
): UnreadCount {
  return context.db.runTransaction(() => {
    const booking = getBooking(context, practitioner, bookingId);
    context.db.runStatement(
      `UPDATE messages SET unreadBy = NULL
       WHERE unreadBy = :practitionerId AND bookingId = :bookingId AND sequence <= :sequence`,
      { practitionerId: practitioner.id, bookingId, sequence },
    );
    const count = publishUnreadCount(context, booking);
    if (count.unreadCount === 0) {
      markNotificationsRead(context, practitioner.id, { targetRoute: getChatPath(bookingId) });
    }
    return count;
  });
}

/** Only a thread's first unread message notifies, so a burst of messages makes one notification. */
export function announceUnreadMessage(context: Context, booking: Booking): void {
  const { unreadCount } = publishUnreadCount(context, booking);
  if (unreadCount > 1) return;
  createNotification(context, booking.practitionerId, {
    type: 'message',
    title: 'New message from a patient',
    body: `About the visit on ${formatWeekdayDateAndTime(booking.slot.start)}.`,
    targetRoute: getChatPath(booking.id),
  });
}

function publishUnreadCount(context: Context, { id, practitionerId }: Booking): UnreadCount {
  const unreadCount = context.db.getNumber(
    'SELECT COUNT(*) FROM messages WHERE unreadBy = :practitionerId AND bookingId = :id',
    { practitionerId, id },
  );
  const count = { bookingId: id, unreadCount };
  publishToPractitioner(context, practitionerId, 'message.unread', count);
  return count;
}
