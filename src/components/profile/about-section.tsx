import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Heading } from '@/components/ui/heading';

import { ImageField } from './image-field';
import { SpecializationField } from './specialization-field';
import type { ProfileControlProps } from './use-profile-form';

export function AboutSection({ control }: ProfileControlProps) {
  return (
    <Card>
      <Heading title="About you" variant="subheading" />
      <ImageField control={control} name="photoUrl" />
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
        hint="Separate them with commas, like English, Hindi."
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        hint="Optional. Tell patients what you treat."
        multiline
      />
    </Card>
  );
}
