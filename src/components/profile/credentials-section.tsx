import { BLANK_QUALIFICATION } from '@loupe/domain/profile/form';
import { MAX_QUALIFICATION_COUNT } from '@loupe/domain/profile/schemas';
import { useFieldArray } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { FormTextField } from '@/components/ui/form-text-field';
import { Heading } from '@/components/ui/heading';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';

import type { ProfileControlProps } from './use-profile-form';

export function CredentialsSection({ control }: ProfileControlProps) {
  const isApproved = useProfile().status === 'approved';
  const { fields, append, remove } = useFieldArray({ control, name: 'qualifications' });
  return (
    <Card>
      <Heading title="Credentials" variant="subheading" />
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
    </Card>
  );
}

type QualificationFieldsProps = ProfileControlProps & { index: number; onRemove?: () => void };

function QualificationFields({ control, index, onRemove }: QualificationFieldsProps) {
  const title = `Qualification ${index + 1}`;
  const path = `qualifications.${index}` as const;
  return (
    <Column gap="md" role="group" aria-label={title}>
      <Divider />
      <Row justify="space-between">
        <Text weight="semibold">{title}</Text>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${title.toLowerCase()}`}
            variant="plain"
            onPress={onRemove}
          />
        )}
      </Row>
      <FormTextField control={control} name={`${path}.degree`} label="Degree" autoCorrect={false} />
      <FormTextField
        control={control}
        name={`${path}.institution`}
        label="Institution"
        autoCapitalize="words"
      />
      <FormTextField control={control} name={`${path}.year`} label="Year" inputMode="numeric" />
    </Column>
  );
}
