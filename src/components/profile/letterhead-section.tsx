import { FormTextField } from '@/components/ui/form-text-field';

import { ImageField } from './image-field';
import { SectionCard } from './section-card';
import type { ProfileControlProps } from './use-profile-form';

export function LetterheadSection({ control }: ProfileControlProps) {
  return (
    <SectionCard title="Letterhead" description="Optional. Printed on your prescriptions.">
      <FormTextField control={control} name="clinicAddress" label="Clinic address" multiline />
      <ImageField control={control} kind="signature" />
    </SectionCard>
  );
}
