import type { Booking } from '@loupe/domain/bookings/schemas';
import { toContent } from '@loupe/domain/prescriptions/editing';
import {
  checkFollowUpDate,
  checkPrescribe,
  checkRevision,
  findPrescription,
} from '@loupe/domain/prescriptions/rules';
import type { DraftInput, Prescription } from '@loupe/domain/prescriptions/schemas';
import { toLocalDate } from '@loupe/domain/time/zone';
import { randomUUID } from 'node:crypto';

import type { User } from '../auth/authenticate';
import { getBooking } from '../bookings/queries';
import type { Context } from '../context';
import { generateReference } from '../crypto';
import { assertAllowed, createConflictError } from '../http/refusals';
import { getStatusAndTimeZone } from '../profile/practitioners';
import { getPrescription, listBookingPrescriptions } from './queries';

export function saveDraft(
  context: Context,
  practitioner: User,
  bookingId: string,
  input: DraftInput,
): Prescription {
  return context.db.runTransaction(() => {
    const booking = getBooking(context, practitioner, bookingId);
    const prescriptions = listBookingPrescriptions(context, booking, { includesDraft: true });
    const draft = findPrescription(prescriptions, 'draft');
    if (draft && isLatestSave(context, draft.id, input.saveId)) return draft;

    const now = context.getNow();
    const { status, timeZone } = getStatusAndTimeZone(context, practitioner.id);
    assertAllowed(checkPrescribe(booking, status, now));
    assertAllowed(checkRevision(draft, input.revision));
    assertReplacesCurrent(context, practitioner, input.replacesId, prescriptions);
    // A stored date that has since passed must not block saving other fields. Sharing checks it.
    if (!prescriptions.some(({ followUpDate }) => followUpDate === input.followUpDate)) {
      assertAllowed(checkFollowUpDate(input.followUpDate, toLocalDate(now, timeZone)));
    }

    const id = draft?.id ?? randomUUID();
    writeDraft(context, id, booking, input);
    return getPrescription(context, practitioner, id);
  });
}

export function discardDraft(
  context: Context,
  practitioner: User,
  id: string,
  revision: number,
): void {
  context.db.runTransaction(() => {
    const prescription = getPrescription(context, practitioner, id);
    if (prescription.status === 'shared') throw createAlreadySharedError();
    assertAllowed(checkRevision(prescription, revision));
    context.db.runStatement('DELETE FROM prescriptions WHERE id = :id', { id });
  });
}

/** After the current prescription is voided, an unfinished correction becomes a plain draft. */
export function detachCorrection(context: Context, booking: Booking): void {
  const prescriptions = listBookingPrescriptions(context, booking, { includesDraft: true });
  const draft = findPrescription(prescriptions, 'draft');
  if (!draft) return;
  writeDraft(context, draft.id, booking, { ...draft, replacesId: null, correctionReason: '' });
}

function createAlreadySharedError() {
  const message = 'This prescription is already shared. Issue a correction to change it.';
  return createConflictError('already_shared', message);
}

/** True when a client repeats a save whose reply it never received. */
function isLatestSave({ db }: Context, id: string, saveId: string | null = null): boolean {
  const sql = 'SELECT 1 FROM prescriptions WHERE id = :id AND saveId = :saveId';
  return db.getRow(sql, { id, saveId }) !== undefined;
}

/** A draft is a correction of the booking's current prescription exactly when there is one. */
function assertReplacesCurrent(
  context: Context,
  practitioner: User,
  replacesId: string | null,
  prescriptions: Prescription[],
): void {
  const current = findPrescription(prescriptions, 'current');
  if (current && !replacesId) throw createAlreadySharedError();
  if (replacesId && getPrescription(context, practitioner, replacesId).id !== current?.id) {
    const message = "Only this visit's current prescription can be corrected.";
    throw createConflictError('not_current', message);
  }
}

function writeDraft(context: Context, id: string, booking: Booking, input: DraftInput): void {
  const { id: bookingId, practitionerId, patientId } = booking;
  context.db.runStatement(
    `INSERT INTO prescription_revisions (bookingId, revision) VALUES (:bookingId, 1)
     ON CONFLICT DO UPDATE SET revision = revision + 1`,
    { bookingId },
  );
  context.db.runStatement(
    `INSERT INTO prescriptions (
       id, bookingId, practitionerId, patientId, state, revision, saveId, serialNumber,
       contentJson, updatedAt
     )
     SELECT :id, bookingId, :practitionerId, :patientId, 'draft', revision, :saveId, :serialNumber,
       :contentJson, :now
     FROM prescription_revisions WHERE bookingId = :bookingId
     ON CONFLICT (id) DO UPDATE SET
       revision = excluded.revision, saveId = :saveId, contentJson = :contentJson, updatedAt = :now`,
    {
      id,
      bookingId,
      practitionerId,
      patientId,
      saveId: input.saveId ?? null,
      serialNumber: generateReference('RX'),
      contentJson: JSON.stringify(toContent(input)),
      now: context.getNow(),
    },
  );
}
