import { FormTextField } from '@/components/ui/form-text-field';

import { ImageField } from './image-field';
import { SectionCard } from './section-card';
import { SpecializationField } from './specialization-field';
import type { ProfileControlProps } from './use-profile-form';

export function AboutSection({ control }: ProfileControlProps) {
  return (
    <SectionCard title="About you" description="What patients see before booking.">
      <ImageField control={control} kind="photo" />
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        hint="With your title, as patients should see it."
        autoCapitalize="words"
        autoComplete="name"
      />
      <SpecializationField control={control} />
      <FormTextField
        control={control}
        name="languages"
        label="Languages"
        hint="With commas, like English, Hindi."
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        hint="Optional. Tell patients what you treat."
        multiline
      />
    </SectionCard>
  );
}
