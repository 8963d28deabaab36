import { FREQUENCY_PHRASES } from '@loupe/domain/prescriptions/dosing-phrases';
import { TEXT_LIMITS } from '@loupe/domain/prescriptions/schemas';
import { addWeekday, isWeekdayMissing } from '@loupe/domain/prescriptions/weekdays';
import { capitalizeText } from '@loupe/domain/text/capitalize';
import { WEEKDAY_NAMES } from '@loupe/domain/time/format';
import { useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/stack';

import { ChoiceField } from './choice-field';

const WEEKLY_PHRASES = WEEKDAY_NAMES.map((weekdayName) => addWeekday('', weekdayName));

type FrequencyFieldProps = { value: string; onChange: (frequency: string) => void };

export function FrequencyField({ value, onChange }: FrequencyFieldProps) {
  const [isChoosingWeekday, setIsChoosingWeekday] = useState(false);
  const isWeekly = WEEKLY_PHRASES.includes(value);

  function changeFrequency(frequency: string) {
    setIsChoosingWeekday(false);
    onChange(frequency);
  }

  // The frequency stays blank until the weekday is chosen, so a daily one cannot be left behind.
  function startChoosingWeekday() {
    setIsChoosingWeekday(true);
    onChange('');
  }

  return (
    <>
      <ChoiceField
        label="Frequency"
        value={value}
        choices={FREQUENCY_PHRASES}
        otherChoices={WEEKLY_PHRASES}
        inputProps={{ maxLength: TEXT_LIMITS.frequency, autoCapitalize: 'none' }}
        onChange={changeFrequency}
      >
        <Chip
          label={isWeekly ? capitalizeText(value) : 'Once a week on…'}
          isSelected={isWeekly || isChoosingWeekday}
          onPress={startChoosingWeekday}
        />
      </ChoiceField>
      {(isChoosingWeekday || isWeekdayMissing(value)) && (
        <Field label="On which day?">
          <Row wrap>
            {WEEKDAY_NAMES.map((name) => (
              <Chip
                key={name}
                label={name.slice(0, 3)}
                aria-label={name}
                onPress={() => changeFrequency(addWeekday(value, name))}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}
