// Whether each action on a booking is allowed at `now`.
import type { Refusal } from '../api/refusal';
import { checkApproved } from '../profile/rules';
import type { PractitionerStatus } from '../profile/schemas';
import { formatDuration, formatTime } from '../time/format';
import { FOLLOW_UP_PERIOD_MS, getEffectiveStatus, getJoinWindow } from './lifecycle';
import type { Actor, Booking, BookingStatus } from './schemas';

const STATUS_MESSAGES: Record<Exclude<BookingStatus, 'cancelled'>, string> = {
  requested: 'This request has not been accepted yet.',
  accepted: 'This request has already been accepted.',
  declined: 'This request was declined, and the patient is refunded.',
  expired: 'This request expired before it was answered, and the patient is refunded.',
  in_progress: 'This visit has already started.',
  completed: 'This visit is already complete.',
  no_show: 'The patient did not join within 15 minutes, so this visit was closed.',
};

const CANCELLATION_MESSAGES: Record<Actor, string> = {
  patient: 'The patient cancelled this booking.',
  practitioner: 'This visit was cancelled, and the patient is refunded.',
  office: 'Loupe support cancelled this booking.',
  system: 'The call did not take place in time, so this visit was cancelled.',
};

function checkStatus(booking: Booking, now: number, allowed: BookingStatus[]): Refusal | null {
  const status = getEffectiveStatus(booking, now);
  if (allowed.includes(status)) return null;
  const message =
    status === 'cancelled'
      ? CANCELLATION_MESSAGES[booking.outcome?.by ?? 'system']
      : STATUS_MESSAGES[status];
  return { code: `booking_${status}`, message };
}

export function checkAccept(
  booking: Booking,
  practitionerStatus: PractitionerStatus,
  now: number,
): Refusal | null {
  return checkDecline(booking, now) ?? checkApproved(practitionerStatus, 'accept requests');
}

export function checkDecline(booking: Booking, now: number): Refusal | null {
  return checkStatus(booking, now, ['requested']);
}

type Canceller = Exclude<Actor, 'system'>;

const CANCELLABLE_STATUSES: Record<Canceller, BookingStatus[]> = {
  patient: ['requested', 'accepted'],
  practitioner: ['accepted', 'in_progress'],
  office: ['requested', 'accepted', 'in_progress'],
};

export function checkCancel(booking: Booking, by: Canceller, now: number): Refusal | null {
  return checkStatus(booking, now, CANCELLABLE_STATUSES[by]);
}

export function checkComplete(booking: Booking, now: number): Refusal | null {
  const refusal = checkStatus(booking, now, ['accepted', 'in_progress']);
  if (refusal || booking.attendance.met || now >= Date.parse(booking.slot.start)) return refusal;
  return {
    code: 'visit_not_started',
    message: `You can mark this visit complete once it starts at ${formatTime(booking.slot.start)}.`,
  };
}

export function checkJoin(booking: Booking, now: number): Refusal | null {
  const refusal = checkStatus(booking, now, ['accepted', 'in_progress', 'completed']);
  if (refusal) return refusal;
  const { opensAt, closesAt } = getJoinWindow(booking);
  if (now < opensAt) {
    const message = `The call opens in ${formatDuration(opensAt - now)}.`;
    return { code: 'call_not_open', message };
  }
  if (now >= closesAt) {
    return { code: 'call_closed', message: 'The call closed 15 minutes after the visit ended.' };
  }
  return null;
}

/**
 * A booking that ended at or before this time is closed to the practitioner. One who is suspended
 * or under review keeps access only for the follow-up period.
 */
export function getAccessCutoff(practitionerStatus: PractitionerStatus, now: number): number {
  return practitionerStatus === 'approved' ? 0 : now - FOLLOW_UP_PERIOD_MS;
}

export function checkOpenBooking(
  { outcome }: Booking,
  practitionerStatus: PractitionerStatus,
  now: number,
): Refusal | null {
  if (!outcome || Date.parse(outcome.at) > getAccessCutoff(practitionerStatus, now)) return null;
  return checkApproved(practitionerStatus, 'open visits that ended over 7 days ago');
}
