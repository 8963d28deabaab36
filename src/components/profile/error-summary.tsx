import { useFormState } from 'react-hook-form';

import { FieldError } from '@/components/ui/field';

import type { ProfileControlProps } from './use-profile-form';

// The fields that can be invalid, in the order of the form.
const FIELD_LABELS = {
  name: 'name',
  specialization: 'specialization',
  languages: 'languages',
  bio: 'bio',
  registrationNo: 'registration number',
  experienceYears: 'experience',
  qualifications: 'qualifications',
  feeMinor: 'fee',
  clinicAddress: 'clinic address',
};

/** Names the first invalid field, which may be scrolled out of sight. */
export function ErrorSummary({ control }: ProfileControlProps) {
  const { errors } = useFormState({ control });
  const [firstLabel, ...otherLabels] = Object.entries(FIELD_LABELS)
    .filter(([name]) => name in errors)
    .map(([, label]) => label);
  if (!firstLabel) return null;
  const suffix = otherLabels.length > 0 ? ` and ${otherLabels.length} more` : '';
  return <FieldError message={`Check your ${firstLabel}${suffix}.`} />;
}
