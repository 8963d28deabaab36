import { createFieldRefusal, type Refusal } from '../api/refusal';
import { getEffectiveStatus, getFollowUpEnd, isFinalStatus } from '../bookings/lifecycle';
import type { Booking } from '../bookings/schemas';
import { checkApproved } from '../profile/rules';
import type { PractitionerStatus } from '../profile/schemas';
import { listDosingSteps } from './medicine-line';
import {
  MAX_MEDICINE_COUNT,
  MEDICINE_COUNT_MESSAGE,
  type MedicineLine,
  type Prescription,
  type PrescriptionContent,
  type Treatment,
} from './schemas';
import { isWeekdayMissing } from './weekdays';

export const STALE_REVISION: Refusal = {
  code: 'stale_revision',
  message: 'This prescription was changed on another device. Check it again first.',
};

const REQUIRED_STEP_FIELDS = [
  ['dose', 'dose'],
  ['frequency', 'frequency'],
  ['durationDays', 'number of days'],
] as const;

function isBlank(value: string | number | null): boolean {
  return String(value ?? '').trim() === '';
}

/** A booking has at most one prescription in each of these two states. */
export function findPrescription(prescriptions: Prescription[], state: 'draft' | 'current') {
  return prescriptions.find((prescription) => prescription.state === state);
}

/** Whether a draft or a correction can be written and shared. Voiding is always allowed. */
export function checkPrescribe(
  booking: Booking,
  practitionerStatus: PractitionerStatus,
  now: number,
): Refusal | null {
  const status = getEffectiveStatus(booking, now);
  if (status !== 'in_progress' && status !== 'completed') {
    const message = isFinalStatus(status)
      ? "This visit did not take place, so you can't prescribe for it."
      : 'You can prescribe during the call or after the visit.';
    return { code: `booking_${status}`, message };
  }
  const isChatOpen = now < (getFollowUpEnd(booking) ?? Infinity);
  return isChatOpen ? null : checkApproved(practitionerStatus, 'prescribe for older visits');
}

/** Whether a request builds on `stored`. When nothing is stored, it must name no revision. */
export function checkRevision(
  stored: Prescription | undefined,
  revision: number | null | undefined,
): Refusal | null {
  return (revision ?? 0) === (stored?.revision ?? 0) ? null : STALE_REVISION;
}

/** Whether a save was refused because another device changed the booking's prescriptions. */
export function isDraftConflict(refusal: Refusal | null): boolean {
  return [STALE_REVISION.code, 'already_shared', 'not_current'].includes(refusal?.code ?? '');
}

export function checkFollowUpDate(followUpDate: string | null, today: string): Refusal | null {
  if (followUpDate === null || followUpDate >= today) return null;
  const message = 'The follow-up date has passed. Choose a later one.';
  return createFieldRefusal('invalid_input', 'followUpDate', message);
}

/** The blanks that stop `line` from being shared. Each `path` is relative to the line. */
export function listMissingFields(line: MedicineLine): { path: string; label: string }[] {
  const stepFields = listDosingSteps(line).flatMap((step, index) =>
    REQUIRED_STEP_FIELDS.filter(([field]) => isBlank(step[field])).map(([field, label]) =>
      index === 0
        ? { path: field, label }
        : { path: `furtherSteps.${index - 1}.${field}`, label: `${label} in step ${index + 1}` },
    ),
  );
  return isBlank(line.name) ? [{ path: 'name', label: 'name' }, ...stepFields] : stepFields;
}

export function needsWeekday(line: MedicineLine): boolean {
  return listDosingSteps(line).some(({ frequency }) => isWeekdayMissing(frequency));
}

/** Only the app applies this check: it interprets free text, which the API accepts as typed. */
export function checkWeekdays({ medicines }: Treatment): Refusal | null {
  const line = medicines.find(needsWeekday);
  if (!line) return null;
  return { code: 'weekday_missing', message: `Choose the weekday for ${line.name.trim()}.` };
}

export function checkAddMedicine(lines: MedicineLine[]): Refusal | null {
  if (lines.length < MAX_MEDICINE_COUNT) return null;
  return { code: 'too_many_medicines', message: MEDICINE_COUNT_MESSAGE };
}

export function checkHasTreatment({ medicines, advice }: Treatment): Refusal | null {
  if (medicines.length > 0 || !isBlank(advice)) return null;
  const message = 'Add at least one medicine or some advice.';
  return createFieldRefusal('prescription_empty', 'medicines', message);
}

export function checkShareable(content: PrescriptionContent, today: string): Refusal | null {
  const fields: Record<string, string> = {};
  if (content.replacesId && isBlank(content.correctionReason)) {
    fields.correctionReason = 'Say why you are correcting this prescription.';
  }
  content.medicines.forEach((line, index) => {
    const medicineName = line.name.trim() || `medicine ${index + 1}`;
    for (const { path, label } of listMissingFields(line)) {
      fields[`medicines.${index}.${path}`] = `Add the ${label} for ${medicineName}.`;
    }
  });
  const [message] = Object.values(fields);
  if (message) return { code: 'prescription_incomplete', message, fields };
  return checkHasTreatment(content) ?? checkFollowUpDate(content.followUpDate, today);
}
