// What the database keeps of a call, and what a call changes in its booking.
import { isCompletionDue } from '@loupe/domain/calls/rules';

import { recordAttendance } from '../bookings/attendance';
import { getBooking } from '../bookings/queries';
import { applyTransition } from '../bookings/transitions';
import type { Context } from '../context';
import { CallRoom } from './room';

/** An empty room that continues from the booking's stored time together. */
export function loadRoom({ db }: Context, bookingId: string): CallRoom {
  const row = db.getRow<{ timeTogetherMs: number }>(
    'SELECT timeTogetherMs FROM calls WHERE bookingId = :bookingId',
    { bookingId },
  );
  return new CallRoom(bookingId, row?.timeTogetherMs ?? 0);
}

/** Stores the time together, and completes the visit once that is half of its slot. */
export function saveProgress(context: Context, room: CallRoom): void {
  const { bookingId, timeTogetherMs } = room;
  context.db.runStatement(
    `INSERT OR REPLACE INTO calls (bookingId, timeTogetherMs, isOccupied)
     VALUES (:bookingId, :timeTogetherMs, :isOccupied)`,
    { bookingId, timeTogetherMs, isOccupied: room.isEmpty() ? 0 : 1 },
  );
  if (isCompletionDue(getBooking(context, { role: 'system' }, bookingId), timeTogetherMs)) {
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

/** Run at start-up: a crash leaves rooms recorded as occupied, and their patients as waiting. */
export function clearStalePresence(context: Context): void {
  const rows = context.db.getRows<{ bookingId: string }>(
    'SELECT bookingId FROM calls WHERE isOccupied = 1',
  );
  context.db.runTransaction(() => {
    for (const { bookingId } of rows) savePresence(context, loadRoom(context, bookingId));
  });
}
