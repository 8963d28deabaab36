import { getEffectiveStatus, getJoinWindow } from '@loupe/domain/bookings/lifecycle';
import type { Booking } from '@loupe/domain/bookings/schemas';

import type { Context } from '../context';
import { notifyPatientWaiting } from './notifications';
import { getBookingById } from './queries';
import { addTimelineEvent } from './timeline';
import { applyTransition, syncBooking } from './transitions';

/** Who is in the call at this moment. */
type Presence = { practitioner: boolean; patient: boolean };

const PARTICIPANTS = ['practitioner', 'patient'] as const;

/** Call whenever someone joins or leaves the call. The caller has applied `checkJoin` to a join. */
export function recordAttendance(context: Context, bookingId: string, presence: Presence): Booking {
  return context.db.runTransaction(() => {
    const booking = getBookingById(context, bookingId);
    const status = getEffectiveStatus(booking, context.getNow());
    if (!['accepted', 'in_progress', 'completed'].includes(status)) return booking;

    const isPatientWaiting = presence.patient && !presence.practitioner && status !== 'completed';
    storeAttendance(context, booking, presence, isPatientWaiting);

    const firstJoiners = PARTICIPANTS.filter((role) => presence[role] && !booking.attendance[role]);
    for (const by of firstJoiners) {
      addTimelineEvent(context, bookingId, { type: 'joined', by, reason: null });
    }
    // Only the first join notifies, because a weak connection rejoins many times.
    if (isPatientWaiting && firstJoiners.includes('patient')) {
      notifyPatientWaiting(context, booking);
    }

    const [by] = firstJoiners;
    return status === 'accepted' && by
      ? applyTransition(context, bookingId, { status: 'in_progress', by })
      : syncBooking(context, bookingId);
  });
}

/** Call at start-up: no call connection survives a restart. */
export function clearWaitingPatients({ db }: Context): void {
  db.runStatement(
    'UPDATE bookings SET isPatientWaiting = 0, revision = revision + 1 WHERE isPatientWaiting = 1',
  );
}

function storeAttendance(
  context: Context,
  booking: Booking,
  { practitioner, patient }: Presence,
  isPatientWaiting: boolean,
): void {
  const now = context.getNow();
  const areBothPresent = practitioner && patient;
  context.db.runStatement(
    `UPDATE bookings SET
       practitionerJoinedAt = COALESCE(practitionerJoinedAt, :practitionerJoinedAt),
       patientJoinedAt = COALESCE(patientJoinedAt, :patientJoinedAt),
       metAt = COALESCE(metAt, :metAt),
       leftOpenReminderAt = COALESCE(leftOpenReminderAt, :leftOpenReminderAt),
       isPatientWaiting = :isPatientWaiting
     WHERE id = :id`,
    {
      id: booking.id,
      practitionerJoinedAt: practitioner ? now : null,
      patientJoinedAt: patient ? now : null,
      metAt: areBothPresent ? now : null,
      leftOpenReminderAt: areBothPresent ? getJoinWindow(booking).closesAt : null,
      isPatientWaiting: Number(isPatientWaiting),
    },
  );
}
