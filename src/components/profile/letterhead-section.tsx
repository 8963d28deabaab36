import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Heading } from '@/components/ui/heading';
import { Tag } from '@/components/ui/tag';

import { ImageField } from './image-field';
import type { ProfileControlProps } from './use-profile-form';

export function LetterheadSection({ control }: ProfileControlProps) {
  return (
    <Card>
      <Heading
        title="On your prescriptions"
        variant="subheading"
        trailing={<Tag label="Optional" />}
      />
      <FormTextField control={control} name="clinicAddress" label="Clinic address" multiline />
      <ImageField control={control} name="signatureUrl" />
    </Card>
  );
}
