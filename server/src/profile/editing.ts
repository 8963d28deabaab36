import {
  checkProfileComplete,
  checkQualificationYears,
  needsSubmission,
} from '@loupe/domain/profile/rules';
import type { Practitioner, ProfileUpdate } from '@loupe/domain/profile/schemas';
import { toLocalDate } from '@loupe/domain/time/zone';

import type { Context } from '../context';
import { assertAllowed, createConflictError, createInvalidFieldError } from '../http/refusals';
import { createNotification } from '../notifications/notifications';
import { replaceImages } from './images';
import { getPractitioner, getPractitionerRow, getPractitionerStatus } from './practitioners';
import { isKnownTimeZone } from './time-zones';

export function acceptTerms(context: Context, id: string): Practitioner {
  context.db.runStatement(
    'UPDATE practitioners SET termsAcceptedAt = :now WHERE id = :id AND termsAcceptedAt IS NULL',
    { id, now: context.getNow() },
  );
  return getPractitioner(context, id);
}

export function saveProfile(context: Context, id: string, update: ProfileUpdate): Practitioner {
  const { baseRevision, ...input } = update;
  if (!isKnownTimeZone(input.timeZone)) {
    throw createInvalidFieldError('timeZone', 'Choose a time zone such as Asia/Kolkata.');
  }
  const today = toLocalDate(context.getNow(), input.timeZone);
  assertAllowed(checkQualificationYears(input.qualifications, today));

  return context.db.runTransaction(() => {
    const current = getPractitionerRow(context, id);
    if (baseRevision !== undefined && baseRevision !== current.revision) {
      const message = 'Your profile changed after you opened it. Check it and try again.';
      throw createConflictError('stale_revision', message);
    }
    const { qualifications, languages, ...columns } = { ...current, ...input };
    replaceImages(context, id, current, columns);
    if (input.registrationNo !== current.registrationNo) recordCredentialChange(context, id);
    context.db.runStatement(
      `UPDATE practitioners SET
         name = :name, photoUrl = NULLIF(:photoUrl, ''), specialization = :specialization,
         qualificationsJson = :qualificationsJson, registrationNo = :registrationNo,
         experienceYears = :experienceYears, languagesJson = :languagesJson, feeMinor = :feeMinor,
         slotMinutes = :slotMinutes, bio = :bio, timeZone = :timeZone,
         clinicAddress = NULLIF(:clinicAddress, ''), signatureUrl = NULLIF(:signatureUrl, ''),
         revision = :revision + 1
       WHERE id = :id`,
      {
        ...columns,
        qualificationsJson: JSON.stringify(qualifications),
        languagesJson: JSON.stringify(languages),
      },
    );
    return getPractitioner(context, id);
  });
}

export function submitProfile(context: Context, id: string): Practitioner {
  return context.db.runTransaction(() => {
    const practitioner = getPractitioner(context, id);
    if (practitioner.status === 'suspended') {
      throw createConflictError('suspended', 'Your account is suspended. Please contact support.');
    }
    assertAllowed(checkProfileComplete(practitioner));
    if (!needsSubmission(practitioner.status)) return practitioner;
    context.db.runStatement(
      "UPDATE practitioners SET status = 'pending', statusReason = NULL WHERE id = :id",
      { id },
    );
    return getPractitioner(context, id);
  });
}

/** Invalidates any review in progress, and sends an approved profile back to review. */
export function recordCredentialChange(context: Context, id: string): void {
  const wasApproved = getPractitionerStatus(context, id) === 'approved';
  context.db.runStatement(
    `UPDATE practitioners
     SET revision = revision + 1, status = IIF(status = 'approved', 'pending', status)
     WHERE id = :id`,
    { id },
  );
  if (wasApproved) {
    createNotification(context, id, {
      type: 'account',
      title: 'Your profile is back in review',
      body: 'Your credentials changed, so a reviewer will check them again.',
      targetRoute: '/profile',
    });
  }
}
