import { getDeadline, isFinalStatus } from '@loupe/domain/bookings/lifecycle';
import type { Actor, Booking, BookingStatus } from '@loupe/domain/bookings/schemas';

import type { Context } from '../context';
import { enqueuePlatformEvent } from '../outbox/enqueue';
import { publishEvent, publishToPractitioner } from '../socket/publish';
import { postEarning } from '../wallet/ledger';
import { notifyStatusChange } from './notifications';
import { checkPractitionerAccess, getBookingById } from './queries';
import { requestRefund } from './refunds';
import { addTimelineEvent } from './timeline';

export type Transition = { status: BookingStatus; by: Actor; reason?: string };

/** The only function that changes a booking's status. The caller has checked that it may. */
export function applyTransition(context: Context, id: string, transition: Transition): Booking {
  const { status, by, reason = null } = transition;
  const ending = isFinalStatus(status)
    ? { endedBy: by, endReason: reason, endedAt: context.getNow() }
    : { endedBy: null, endReason: null, endedAt: null };

  return context.db.runTransaction(() => {
    context.db.runStatement(
      `UPDATE bookings SET status = :status, endedBy = :endedBy, endReason = :endReason,
         endedAt = :endedAt, isPatientWaiting = isPatientWaiting AND :endedAt IS NULL
       WHERE id = :id`,
      { ...ending, id, status },
    );
    return applyStatusEffects(context, id, transition);
  });
}

/** Everything that follows from a new status, in the transaction that stores the status. */
export function applyStatusEffects(context: Context, id: string, transition: Transition): Booking {
  const { status, by, reason = null } = transition;
  // Every booking ends in exactly one earning or exactly one refund.
  if (status === 'completed') {
    postEarning(context, id);
  } else if (isFinalStatus(status)) {
    requestRefund(context, getBookingById(context, id), status, by);
  }

  const booking = syncBooking(context, id);
  const { attendance } = booking;
  if (status === 'completed' && !attendance.met) {
    addTimelineEvent(context, id, { type: 'held_another_way', by, reason: null });
  }
  // The timeline shows each person's join in place of `in_progress`.
  if (status !== 'in_progress') addTimelineEvent(context, id, { type: status, by, reason });
  enqueuePlatformEvent(context, 'booking.updated', { bookingId: id, status, by, attendance });

  if (status === 'completed') incrementEarlierVisitCounts(context, booking);
  if (by !== 'practitioner') notifyStatusChange(context, booking);
  return booking;
}

/** Call after any change to a booking's row: stores its next deadline and publishes it. */
export function syncBooking(context: Context, id: string): Booking {
  context.db.runStatement(
    'UPDATE bookings SET updatedAt = :now, revision = revision + 1 WHERE id = :id',
    { id, now: context.getNow() },
  );
  const booking = getBookingById(context, id);
  context.db.runStatement('UPDATE bookings SET deadlineAt = :deadlineAt WHERE id = :id', {
    id,
    deadlineAt: getDeadline(booking)?.at ?? null,
  });
  const { practitionerId, patientId } = booking;
  if (checkPractitionerAccess(context, booking) === null) {
    publishToPractitioner(context, practitionerId, 'booking.updated', booking);
  }
  publishEvent(context, { role: 'patient', id: patientId }, 'booking.updated', booking);
  return booking;
}

/** A completed visit is an earlier visit of each of the patient's later bookings. */
function incrementEarlierVisitCounts(context: Context, completed: Booking): void {
  const { patientId, practitionerId, slot } = completed;
  const laterRows = context.db.getRows<{ id: string }>(
    `UPDATE bookings SET earlierVisitCount = earlierVisitCount + 1
     WHERE patientId = :patientId AND practitionerId = :practitionerId AND startAt > :startAt
     RETURNING id`,
    { patientId, practitionerId, startAt: Date.parse(slot.start) },
  );
  for (const { id } of laterRows) syncBooking(context, id);
}
