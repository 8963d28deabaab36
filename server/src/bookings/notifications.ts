// A notification can appear on a lock screen, so it names a visit by its time, never by its patient.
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
  notifyPractitioner(context, booking, title, nextStep);
}

export function notifyPatientWaiting(context: Context, booking: Booking): void {
  notifyPractitioner(context, booking, 'Your patient is waiting', 'They have joined the call.');
}

export function notifyVisitLeftOpen(context: Context, booking: Booking): void {
  notifyPractitioner(context, booking, 'A visit is still open', 'Mark it complete or cancel it.');
}

function notifyPractitioner(context: Context, booking: Booking, title: string, nextStep: string) {
  createNotification(context, booking.practitionerId, {
    type: 'booking',
    title,
    body: `${formatWeekdayDateAndTime(booking.slot.start)}. ${nextStep}`,
    targetRoute: `/bookings/${booking.id}`,
  });
}
