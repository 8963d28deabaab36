import type { Booking, TimelineEvent } from '@loupe/domain/bookings/schemas';
import { toInstant } from '@loupe/domain/time/zone';

import type { Context } from '../context';
import { getTimeZone } from '../profile/practitioners';

type EventContent = Omit<TimelineEvent, 'at'>;

export function addTimelineEvent(context: Context, bookingId: string, event: EventContent): void {
  context.db.runStatement(
    `INSERT INTO booking_events (bookingId, type, actor, reason, createdAt)
     VALUES (:bookingId, :type, :by, :reason, :now)`,
    { ...event, bookingId, now: context.getNow() },
  );
}

export function listTimelineEvents(context: Context, booking: Booking): TimelineEvent[] {
  const rows = context.db.getRows<EventContent & { createdAt: number }>(
    `SELECT type, actor AS "by", reason, createdAt FROM booking_events
     WHERE bookingId = :id ORDER BY sequence`,
    { id: booking.id },
  );
  const timeZone = getTimeZone(context, booking.practitionerId);
  return rows.map(({ createdAt, ...event }) => ({ ...event, at: toInstant(createdAt, timeZone) }));
}
