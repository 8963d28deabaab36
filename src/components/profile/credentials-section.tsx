import { BLANK_QUALIFICATION } from '@loupe/domain/profile/form';
import { MAX_QUALIFICATION_COUNT } from '@loupe/domain/profile/schemas';
import { useFieldArray } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useProfile } from '@/data/profile';

import { QualificationFields } from './qualification-fields';
import { SectionCard } from './section-card';
import type { ProfileControlProps } from './use-profile-form';

export function CredentialsSection({ control }: ProfileControlProps) {
  const isApproved = useProfile().status === 'approved';
  const { fields, append, remove } = useFieldArray({ control, name: 'qualifications' });
  return (
    <SectionCard title="Credentials" description="A reviewer checks these against your documents.">
      <FormTextField
        control={control}
        name="registrationNo"
        label="Registration number"
        hint={isApproved ? 'Changing it sends your profile back to review.' : 'As on your licence.'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="experienceYears"
        label="Years of experience"
        inputMode="numeric"
      />
      {fields.map(({ id }, index) => (
        <QualificationFields
          key={id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_QUALIFICATION_COUNT && (
        <Button
          label="Add a qualification"
          icon="add"
          variant="tinted"
          size="compact"
          onPress={() => append(BLANK_QUALIFICATION)}
        />
      )}
    </SectionCard>
  );
}
