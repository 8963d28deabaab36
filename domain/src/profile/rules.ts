import { createFieldRefusal, type Refusal } from '../api/refusal';
import type { Practitioner, PractitionerStatus } from './schemas';

/** `action` completes the sentence "You can … once your profile is approved". */
export function checkApproved(status: PractitionerStatus, action: string): Refusal | null {
  if (status === 'approved') return null;
  const message =
    status === 'suspended'
      ? `You can't ${action} while your account is suspended.`
      : `You can ${action} once your profile is approved.`;
  return { code: 'not_approved', message };
}

export function checkQualificationYears(
  qualifications: { year: number }[],
  today: string,
): Refusal | null {
  const currentYear = Number(today.slice(0, 4));
  const index = qualifications.findIndex(({ year }) => year > currentYear);
  if (index === -1) return null;
  const message = `Enter a year no later than ${currentYear}.`;
  return createFieldRefusal('invalid_input', `qualifications.${index}.year`, message);
}

/** Whether the next step is the practitioner's: the profile reaches a reviewer only once submitted. */
export function needsSubmission(status: PractitionerStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

/** The profile is saved whole or not at all, so one required field stands for all of them. */
export function hasSavedDetails({ name }: Practitioner): boolean {
  return name !== '';
}

export function hasLicense({ documents }: Practitioner): boolean {
  return documents.some(({ kind }) => kind === 'license');
}

/** A profile can be submitted or approved only when this check passes. */
export function checkProfileComplete(practitioner: Practitioner): Refusal | null {
  if (!practitioner.termsAcceptedAt) {
    return { code: 'terms_not_accepted', message: 'Accept the terms first.' };
  }
  if (!hasSavedDetails(practitioner)) {
    return { code: 'profile_incomplete', message: 'Fill in your profile first.' };
  }
  if (!hasLicense(practitioner)) {
    return { code: 'license_missing', message: 'Add your medical licence first.' };
  }
  return null;
}
