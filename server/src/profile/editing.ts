import {
  checkProfileComplete,
  checkQualificationYears,
  needsSubmission,
} from '@loupe/domain/profile/rules';
import type { Practitioner, ProfileInput } from '@loupe/domain/profile/schemas';
import { isKnownTimeZone, toLocalDate } from '@loupe/domain/time/zone';

import type { Context } from '../context';
import { attachFile, type Reader } from '../files/access';
import { FILE_URL_PREFIX } from '../files/storage';
import { assertAllowed, createConflictError, createInvalidFieldError } from '../http/refusals';
import { createNotification } from '../notifications/notifications';
import { getPractitioner, getPractitionerRow } from './practitioners';

const IMAGE_READERS: Record<'photoUrl' | 'signatureUrl', Reader[]> = {
  photoUrl: [{ role: 'office' }, { role: 'platform' }, { role: 'patient' }],
  signatureUrl: [{ role: 'office' }],
};

export function acceptTerms(context: Context, id: string): Practitioner {
  context.db.runStatement(
    'UPDATE practitioners SET termsAcceptedAt = :now WHERE id = :id AND termsAcceptedAt IS NULL',
    { id, now: context.getNow() },
  );
  return getPractitioner(context, id);
}

export function saveProfile(context: Context, id: string, input: ProfileInput): Practitioner {
  if (!isKnownTimeZone(input.timeZone)) {
    throw createInvalidFieldError('timeZone', 'Choose a time zone such as Asia/Kolkata.');
  }
  const today = toLocalDate(context.getNow(), input.timeZone);
  assertAllowed(checkQualificationYears(input.qualifications, today));

  return context.db.runTransaction(() => {
    const current = getPractitionerRow(context, id);
    const { qualifications, languages, ...columns } = { ...current, ...input };
    for (const field of ['photoUrl', 'signatureUrl'] as const) {
      const url = input[field];
      const owner = { role: 'practitioner', id } as const;
      if (url) attachFile(context, { url, field, owner, readers: IMAGE_READERS[field] });
    }
    if (current.photoUrl && current.photoUrl !== columns.photoUrl) {
      unpublishPhoto(context, current.photoUrl);
    }
    if (input.registrationNo !== current.registrationNo) recordCredentialChange(context, id);
    context.db.runStatement(
      `UPDATE practitioners SET
         name = :name, photoUrl = :photoUrl, specialization = :specialization,
         qualificationsJson = :qualificationsJson, registrationNo = :registrationNo,
         experienceYears = :experienceYears, languagesJson = :languagesJson, feeMinor = :feeMinor,
         slotMinutes = :slotMinutes, bio = :bio, timeZone = :timeZone,
         clinicAddress = NULLIF(:clinicAddress, ''), signatureUrl = :signatureUrl,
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
  const wasApproved = getPractitionerRow(context, id).status === 'approved';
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

/** Patients and the platform can no longer read a photo that was replaced or removed. */
function unpublishPhoto({ db }: Context, photoUrl: string): void {
  db.runStatement(
    `DELETE FROM file_grants
     WHERE fileId = :fileId AND readerRole IN ('patient', 'platform') AND readerId = '*'`,
    { fileId: photoUrl.slice(FILE_URL_PREFIX.length) },
  );
}
