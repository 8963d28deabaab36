// What the practitioner most likely does next.
import {
  getEffectiveStatus,
  getJoinWindow,
  isFinalStatus,
  isLeftOpen,
  isPrescriptionDue,
} from './lifecycle';
import type { Booking } from './schemas';

export type VisitAction = 'chat' | 'join' | 'complete' | 'prescribe';

/** Null when nothing is left to do for the visit, or when it is still a request. */
export function getMainAction(booking: Booking): VisitAction | null {
  const { status, attendance, isPatientWaiting } = booking;
  if (isPrescriptionDue(booking)) return 'prescribe';
  if (status === 'requested' || isFinalStatus(status)) return null;
  return attendance.met && !isPatientWaiting ? 'complete' : 'join';
}

/** The actions besides the main one that are possible now or will become possible. */
export function listOtherActions(booking: Booking, now: number): VisitAction[] {
  const { status, prescriptionSummary } = booking;
  if (status === 'requested') return ['chat'];
  if (status === 'completed') return now < getJoinWindow(booking).closesAt ? ['join'] : [];
  if (isFinalStatus(status)) return [];
  const otherAction = getMainAction(booking) === 'join' ? 'complete' : 'join';
  return prescriptionSummary ? [otherAction] : ['prescribe', otherAction];
}

/** A waiting patient comes first. `upcomingVisits` is in start order. */
export function findNextVisit(upcomingVisits: Booking[], now: number): Booking | undefined {
  const openVisits = upcomingVisits.filter(
    (visit) => !isFinalStatus(getEffectiveStatus(visit, now)),
  );
  return (
    openVisits.find(({ isPatientWaiting }) => isPatientWaiting) ??
    openVisits.find((visit) => !isLeftOpen(visit, now))
  );
}
