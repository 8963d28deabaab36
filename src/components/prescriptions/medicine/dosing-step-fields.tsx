import { DURATION_DAY_COUNTS, listDosePhrases } from '@loupe/domain/prescriptions/dosing-phrases';
import { parseDurationDays } from '@loupe/domain/prescriptions/editing';
import { type DosingStep, TEXT_LIMITS } from '@loupe/domain/prescriptions/schemas';
import { capitalizeText } from '@loupe/domain/text/capitalize';
import { useState } from 'react';

import { ChoiceField } from './choice-field';
import { FrequencyField } from './frequency-field';

type DosingStepFieldsProps = {
  form: string;
  step: DosingStep;
  stepIndex: number;
  onChange: (change: Partial<DosingStep>) => void;
};

export function DosingStepFields({ form, step, stepIndex, onChange }: DosingStepFieldsProps) {
  // The draft holds only a valid duration, so the typed text is kept here.
  const [typedDuration, setTypedDuration] = useState('');
  const isTypedDurationCurrent =
    parseDurationDays(typedDuration).durationDays === step.durationDays;
  const durationText = isTypedDurationCurrent ? typedDuration : String(step.durationDays ?? '');
  const dosePhrases = listDosePhrases(form);

  function changeDuration(text: string) {
    setTypedDuration(text);
    onChange({ durationDays: parseDurationDays(text).durationDays });
  }

  return (
    <>
      <ChoiceField
        label="Dose"
        value={step.dose}
        // The first step's dose starts the patient's sentence.
        choices={stepIndex === 0 ? dosePhrases.map(capitalizeText) : dosePhrases}
        inputProps={{ maxLength: TEXT_LIMITS.dose }}
        onChange={(dose) => onChange({ dose })}
      />
      <FrequencyField value={step.frequency} onChange={(frequency) => onChange({ frequency })} />
      <ChoiceField
        label="Number of days"
        value={durationText}
        choices={DURATION_DAY_COUNTS.map(String)}
        inputProps={{ inputMode: 'numeric', error: parseDurationDays(durationText).error }}
        onChange={changeDuration}
      />
    </>
  );
}
