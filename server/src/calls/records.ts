// What the database keeps of a call, and what a call changes in its booking.
import { isCompletionDue } from '@loupe/domain/calls/rules';

import { recordAttendance } from '../bookings/attendance';
import { getBookingById } from '../bookings/queries';
import { applyTransition } from '../bookings/transitions';
import type { Context } from '../context';
import { CallRoom } from './room';

/** An empty room that continues from the booking's stored time together. */
export function loadRoom({ db }: Context, bookingId: string): CallRoom {
  const sql = 'SELECT timeTogetherMs FROM calls WHERE bookingId = :bookingId';
  return new CallRoom(bookingId, db.getNumber(sql, { bookingId }));
}

/** Stores the time together, and completes the visit once that is half of its slot. */
export function saveProgress(context: Context, room: CallRoom): void {
  const { bookingId, timeTogetherMs } = room;
  context.db.runStatement(
    `INSERT INTO calls (bookingId, timeTogetherMs) VALUES (:bookingId, :timeTogetherMs)
     ON CONFLICT DO UPDATE SET timeTogetherMs = :timeTogetherMs
     WHERE timeTogetherMs <> :timeTogetherMs`,
    { bookingId, timeTogetherMs },
  );
  if (isCompletionDue(getBookingById(context, bookingId), timeTogetherMs)) {
    applyTransition(context, bookingId, { status: 'completed', by: 'system' });
  }
}

export function savePresence(context: Context, room: CallRoom): void {
  context.db.runTransaction(() => {
    recordAttendance(context, room.bookingId, {
      practitioner: room.getConnection('practitioner') !== undefined,
      patient: room.getConnection('patient') !== undefined,
    });
    saveProgress(context, room);
  });
}
