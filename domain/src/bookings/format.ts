// What a booking's history is called on screen. The reader is the practitioner.
import { formatCount } from '../text/plural';
import { formatDuration, formatRelativeDay, formatTimeRange } from '../time/format';
import { getDeadline, isFinalStatus } from './lifecycle';
import type { Actor, Booking, EarlierVisit, TimelineEvent } from './schemas';

const ACTOR_PHRASES: Record<Actor, string> = {
  patient: 'by the patient',
  practitioner: 'by you',
  office: 'by Loupe support',
  system: 'automatically',
};

/** "Today, 6:20–6:40 pm". */
export function formatSlot({ slot }: Booking, today: string): string {
  return `${formatRelativeDay(slot.start, today)}, ${formatTimeRange(slot.start, slot.end)}`;
}

/** "New patient", "2nd visit", "13th visit". */
export function formatVisitNumber(earlierVisitCount: number): string {
  if (earlierVisitCount === 0) return 'New patient';
  const visitNumber = earlierVisitCount + 1;
  const isTeen = Math.floor(visitNumber / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ['th', 'st', 'nd', 'rd'][visitNumber % 10];
  return `${visitNumber}${suffix ?? 'th'} visit`;
}

/** "Hand eczema · 2 medicines". */
export function formatEarlierVisit({ status, prescriptionSummary }: EarlierVisit): string {
  if (!prescriptionSummary) {
    return isFinalStatus(status) && status !== 'completed'
      ? 'Did not take place'
      : 'No prescription';
  }
  const { diagnosis, medicineCount } = prescriptionSummary;
  const contents = medicineCount > 0 ? formatCount(medicineCount, 'medicine') : 'Advice only';
  return diagnosis ? `${diagnosis} · ${contents}` : contents;
}

export function formatTimelineEvent({ type, by }: Pick<TimelineEvent, 'type' | 'by'>): string {
  return {
    requested: 'Requested',
    accepted: 'Accepted',
    declined: `Declined ${ACTOR_PHRASES[by]}`,
    expired: 'Expired',
    cancelled: `Cancelled ${ACTOR_PHRASES[by]}`,
    joined: by === 'patient' ? 'Patient joined' : 'You joined',
    held_another_way: 'Held another way',
    completed: `Completed ${ACTOR_PHRASES[by]}`,
    no_show: 'No-show',
    refunded: `Refunded ${ACTOR_PHRASES[by]}`,
    prescription_shared: 'Prescription shared',
    prescription_corrected: 'Prescription corrected',
    prescription_voided: 'Prescription voided',
  }[type];
}

/** What happened to a finished booking, who did it, and why. Null for an open booking. */
export function describeOutcome(booking: Booking): { title: string; reason: string } | null {
  const { status, outcome, attendance } = booking;
  if (!outcome || !isFinalStatus(status)) return null;
  const completionReason = attendance.met ? 'Held by video.' : 'Held another way.';
  const defaultReason = {
    completed:
      outcome.by === 'system' ? 'The call lasted at least half the slot.' : completionReason,
    declined: '',
    expired: 'The request was not answered in time.',
    cancelled: 'The patient joined, but you were never in the call together.',
    no_show: 'The patient did not join within 15 minutes.',
  }[status];
  return {
    title: formatTimelineEvent({ type: status, by: outcome.by }),
    reason: outcome.reason ?? defaultReason,
  };
}

/** Warns that a visit whose slot has started will be refunded unless somebody acts. */
export function describeDeadline(
  booking: Booking,
  now: number,
): { title: string; body: string } | null {
  const deadline = getDeadline(booking);
  const hasStarted = now >= Date.parse(booking.slot.start);
  if (!deadline || !hasStarted || now >= deadline.at || booking.isPatientWaiting) return null;
  const timeLeft = formatDuration(deadline.at - now);
  const [title, cause] =
    deadline.status === 'no_show'
      ? [`Becomes a no-show in ${timeLeft}`, 'The patient has not joined.']
      : [`Will be cancelled in ${timeLeft}`, 'The patient joined, but you have not met yet.'];
  return {
    title,
    body: `${cause} If you hold the visit another way, mark it complete before then.`,
  };
}
