import { BLANK_LINE, changeStep } from '@loupe/domain/prescriptions/editing';
import { findNotationIssues } from '@loupe/domain/prescriptions/notation';
import { type MedicineLine, TEXT_LIMITS } from '@loupe/domain/prescriptions/schemas';
import { useState } from 'react';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useDraft, useDraftActions } from '@/data/prescriptions/draft-hooks';

import { ClinicalTextField } from '../clinical-text-field';
import { DosingStepFields } from './dosing-step-fields';
import { TaperSteps } from './taper-steps';

type TextFieldName = 'name' | 'strength' | 'form' | 'instructions' | 'site' | 'quantity';

/** True for a product that was typed freely, has no strength yet, or could be misread. */
function needsProductFields({ name, strength, form }: MedicineLine): boolean {
  return [name, strength, form].some((text) => !text || findNotationIssues(text).length > 0);
}

export function MedicineForm({ bookingId, index }: { bookingId: string; index: number }) {
  const line = useDraft(bookingId, ({ content }) => content.medicines[index] ?? BLANK_LINE);
  const { updateLines } = useDraftActions(bookingId);
  const [isProductOpen, setIsProductOpen] = useState(() => needsProductFields(line));

  function replaceLine(newLine: MedicineLine) {
    updateLines((lines) => lines.map((other, position) => (position === index ? newLine : other)));
  }

  const bindField = (name: TextFieldName) => ({
    value: line[name],
    maxLength: TEXT_LIMITS[name],
    onChangeText: (text: string) => replaceLine({ ...line, [name]: text }),
  });

  return (
    <>
      {isProductOpen ? (
        <>
          <ClinicalTextField label="Name" {...bindField('name')} />
          <ClinicalTextField label="Strength" autoCapitalize="none" {...bindField('strength')} />
          <ClinicalTextField label="Form" autoCapitalize="none" {...bindField('form')} />
        </>
      ) : (
        <Row wrap justify="space-between">
          <Text variant="subheading">{`${line.strength} ${line.form}`}</Text>
          <TextButton
            label="Change"
            aria-label="Change the name, strength or form"
            onPress={() => setIsProductOpen(true)}
          />
        </Row>
      )}
      <DosingStepFields
        form={line.form}
        step={line}
        stepIndex={0}
        onChange={(change) => replaceLine(changeStep(line, 0, change))}
      />
      <TaperSteps line={line} onChange={replaceLine} />
      <ClinicalTextField label="Instructions (optional)" multiline {...bindField('instructions')} />
      <ClinicalTextField
        label="Where to apply (optional)"
        autoCapitalize="none"
        {...bindField('site')}
      />
      <ClinicalTextField
        label="Quantity (optional)"
        autoCapitalize="none"
        {...bindField('quantity')}
      />
    </>
  );
}
