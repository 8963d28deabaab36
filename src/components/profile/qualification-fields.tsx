import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Dialog } from '@/components/ui/dialog';
import { Divider } from '@/components/ui/divider';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import type { ProfileControlProps } from './use-profile-form';

type QualificationFieldsProps = ProfileControlProps & { index: number; onRemove?: () => void };

export function QualificationFields({ control, index, onRemove }: QualificationFieldsProps) {
  const path = `qualifications.${index}` as const;
  const title = `Qualification ${index + 1}`;
  const removeLabel = `Remove ${title.toLowerCase()}`;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasText = useWatch({
    control,
    name: [`${path}.degree`, `${path}.institution`, `${path}.year`],
  }).some(Boolean);

  return (
    <Column gap="md" role="group" aria-label={title}>
      <Divider />
      <Row>
        <Column fill>
          <Text weight="semibold">{title}</Text>
        </Column>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={removeLabel}
            variant="plain"
            onPress={hasText ? () => setIsConfirming(true) : onRemove}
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
      {isConfirming && onRemove && (
        <Dialog
          title={`${removeLabel}?`}
          message="Its degree, institution and year leave the form."
          confirmButton={{ label: 'Remove', variant: 'danger', onPress: onRemove }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
