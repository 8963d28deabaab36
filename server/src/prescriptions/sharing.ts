import {
  checkPrescribe,
  checkRevision,
  checkShareable,
  findPrescription,
} from '@loupe/domain/prescriptions/rules';
import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import { toLocalDate } from '@loupe/domain/time/zone';

import type { User } from '../auth/authenticate';
import { recordPrescriptionChange } from '../bookings/prescription-changes';
import { getBooking } from '../bookings/queries';
import type { Context } from '../context';
import { generateToken } from '../crypto';
import { attachImage } from '../files/references';
import { getFileId } from '../files/storage';
import { assertAllowed, createConflictError } from '../http/refusals';
import { enqueuePlatformEvent } from '../outbox/enqueue';
import { getStatusAndTimeZone } from '../profile/practitioners';
import { detachCorrection } from './drafts';
import { getPrescription, listBookingPrescriptions } from './queries';

export function sharePrescription(
  context: Context,
  practitioner: User,
  id: string,
  revision: number,
): Prescription {
  return context.db.runTransaction(() => {
    const prescription = getPrescription(context, practitioner, id);
    assertAllowed(checkRevision(prescription, revision));
    if (prescription.status === 'shared') return prescription;

    const { bookingId, replacesId, correctionReason } = prescription;
    const now = context.getNow();
    const { status, timeZone } = getStatusAndTimeZone(context, practitioner.id);
    assertAllowed(checkPrescribe(getBooking(context, practitioner, bookingId), status, now));
    assertAllowed(checkShareable(prescription, toLocalDate(now, timeZone)));

    if (replacesId) {
      context.db.runStatement(
        `UPDATE prescriptions SET state = 'replaced', replacedById = :id, updatedAt = :now
         WHERE id = :replacesId`,
        { id, replacesId, now },
      );
    }
    freezeDraft(context, practitioner, prescription, timeZone);
    enqueuePlatformEvent(context, 'prescription.shared', {
      bookingId,
      prescriptionId: id,
      replacesId,
    });
    recordPrescriptionChange(context, bookingId, {
      type: replacesId ? 'prescription_corrected' : 'prescription_shared',
      reason: replacesId ? correctionReason : null,
      current: toSummary(prescription),
    });
    return getPrescription(context, practitioner, id);
  });
}

export function voidPrescription(
  context: Context,
  practitioner: User,
  id: string,
  reason: string,
): Prescription {
  return context.db.runTransaction(() => {
    const prescription = getPrescription(context, practitioner, id);
    const { state, bookingId } = prescription;
    if (state === 'void') return prescription;
    if (state === 'draft') {
      throw createConflictError('not_shared', 'Only a shared prescription can be voided.');
    }

    context.db.runStatement(
      `UPDATE prescriptions SET state = 'void', voidReason = :reason, voidedAt = :now, updatedAt = :now
       WHERE id = :id`,
      { id, reason, now: context.getNow() },
    );
    if (state === 'current') {
      detachCorrection(context, getBooking(context, practitioner, bookingId));
    }
    enqueuePlatformEvent(context, 'prescription.voided', { bookingId, prescriptionId: id });
    recordPrescriptionChange(context, bookingId, {
      type: 'prescription_voided',
      reason,
      current: summarizeCurrent(context, bookingId),
    });
    return getPrescription(context, practitioner, id);
  });
}

function freezeDraft(context: Context, owner: User, draft: Prescription, timeZone: string): void {
  const { id, prescriber, patient } = draft;
  const { signatureUrl } = prescriber;
  if (signatureUrl) {
    const readers = [{ role: 'patient', id: patient.id } as const];
    attachImage(context, { url: signatureUrl, field: 'signatureUrl', owner, readers });
  }
  context.db.runStatement(
    `UPDATE prescriptions SET
       state = 'current', partiesJson = :partiesJson, signatureFileId = :signatureFileId,
       verifyToken = :verifyToken, sharedAt = :now, sharedTimeZone = :timeZone, updatedAt = :now
     WHERE id = :id`,
    {
      id,
      timeZone,
      partiesJson: JSON.stringify({ prescriber, patient }),
      signatureFileId: signatureUrl ? getFileId(signatureUrl) : null,
      verifyToken: generateToken(),
      now: context.getNow(),
    },
  );
}

function summarizeCurrent(context: Context, bookingId: string) {
  const shared = listBookingPrescriptions(context, { id: bookingId }, { includesDraft: false });
  const current = findPrescription(shared, 'current');
  return current ? toSummary(current) : null;
}

function toSummary({ diagnosis, medicines }: Prescription) {
  return { diagnosis, medicineCount: medicines.length };
}
