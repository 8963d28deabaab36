import { useFormState } from 'react-hook-form';

import { FieldError } from '@/components/ui/field';

import type { ProfileControlProps } from './use-profile-form';

// The fields whose key is not already a plain word.
const FIELD_LABELS: Record<string, string> = {
  registrationNo: 'registration number',
  experienceYears: 'experience',
  feeMinor: 'fee',
  clinicAddress: 'clinic address',
};

/** Names the invalid fields, which may be scrolled out of sight. */
export function ErrorSummary({ control }: ProfileControlProps) {
  const { errors } = useFormState({ control });
  const labels = Object.keys(errors).map((name) => FIELD_LABELS[name] ?? name);
  return labels.length > 0 && <FieldError message={`Check your ${labels.join(', ')}.`} />;
}
