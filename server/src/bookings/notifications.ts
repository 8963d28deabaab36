import type { Booking, BookingStatus } from '@loupe/domain/bookings/schemas';
import { formatTime, formatWeekdayDateAndTime } from '@loupe/domain/time/format';

import type { Context } from '../context';
import { createNotification } from '../notifications/notifications';

const TITLES: Partial<Record<BookingStatus, string>> = {
  requested: 'New booking request',
  expired: 'A request expired',
  cancelled: 'A booking was cancelled',
  no_show: 'A patient did not join',
};

export function notifyStatusChange(context: Context, booking: Booking): void {
  const title = TITLES[booking.status];
  if (!title) return;
  const nextStep =
    booking.status === 'requested'
      ? `Answer by ${formatTime(booking.expiresAt)}.`
      : 'The patient is refunded.';
  createNotification(context, booking.practitionerId, {
    type: 'booking',
    title,
    body: `${formatWeekdayDateAndTime(booking.slot.start)}. ${nextStep}`,
    targetRoute: `/bookings/${booking.id}`,
  });
}
