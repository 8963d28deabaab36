// The booking state machine and its deadlines.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import type { Booking, BookingStatus } from './schemas';

const REQUEST_TIMEOUT_MS = 2 * HOUR_MS;
const JOIN_LEAD_MS = 10 * MINUTE_MS;
const JOIN_GRACE_MS = 15 * MINUTE_MS;
const NO_SHOW_TIMEOUT_MS = 15 * MINUTE_MS;
export const FOLLOW_UP_PERIOD_MS = 7 * DAY_MS;

export const UPCOMING_STATUSES = ['accepted', 'in_progress'] as const;
export const OPEN_STATUSES = ['requested', ...UPCOMING_STATUSES] as const;
export const FINAL_STATUSES = ['completed', 'declined', 'expired', 'cancelled', 'no_show'] as const;
type FinalStatus = (typeof FINAL_STATUSES)[number];

export function isFinalStatus(status: BookingStatus): status is FinalStatus {
  return FINAL_STATUSES.some((finalStatus) => finalStatus === status);
}

export function getRequestExpiry(requestedAt: number, slotStartAt: number): number {
  return Math.min(requestedAt + REQUEST_TIMEOUT_MS, slotStartAt);
}

export function getJoinWindow({ slot }: Pick<Booking, 'slot'>) {
  return {
    opensAt: Date.parse(slot.start) - JOIN_LEAD_MS,
    closesAt: Date.parse(slot.end) + JOIN_GRACE_MS,
  };
}

/** When the chat of a completed booking closes, or null for any other status. */
export function getFollowUpEnd({ status, outcome }: Booking): number | null {
  return status === 'completed' && outcome ? Date.parse(outcome.at) + FOLLOW_UP_PERIOD_MS : null;
}

type Deadline = { at: number; status: FinalStatus };

/** The status that `booking` takes if nobody acts, and when. */
export function getDeadline(booking: Booking): Deadline | null {
  if (isFinalStatus(booking.status) || booking.attendance.met) return null;
  if (booking.status === 'requested') {
    return { at: Date.parse(booking.expiresAt), status: 'expired' };
  }
  if (!booking.attendance.patient) {
    return { at: Date.parse(booking.slot.start) + NO_SHOW_TIMEOUT_MS, status: 'no_show' };
  }
  return { at: getJoinWindow(booking).closesAt, status: 'cancelled' };
}

/** The status at `now`, counting a deadline that has passed but has not been swept yet. */
export function getEffectiveStatus(booking: Booking, now: number): BookingStatus {
  const deadline = getDeadline(booking);
  return deadline && deadline.at <= now ? deadline.status : booking.status;
}

/** The two met too briefly for the visit to complete by itself, and its slot is over. */
export function isLeftOpen({ status, attendance, slot }: Booking, now: number): boolean {
  return status === 'in_progress' && attendance.met && now >= Date.parse(slot.end);
}

export function isPrescriptionDue({ status, prescriptionSummary }: Booking): boolean {
  return status === 'completed' && prescriptionSummary === null;
}

/** Whether "cancel the rest of today" ends this booking of today. It spares a visit that was held. */
export function isStillToBeHeld(booking: Booking, now: number): boolean {
  return !isFinalStatus(getEffectiveStatus(booking, now)) && !booking.attendance.met;
}
