import { copyRules } from '@loupe/domain/availability/edits';
import type { Availability } from '@loupe/domain/availability/schemas';
import { useState } from 'react';

import { Checkbox } from '@/components/ui/checkbox';
import { Column } from '@/components/ui/stack';
import { useSaveSchedule } from '@/data/availability';

import { SaveScheduleButton } from './save-schedule-button';
import { DAYS } from '@/components/ui/weekdays';

const NO_DAY_SELECTED = { code: 'no_day_selected', message: 'Choose at least one day.' };

type CopyDayFormProps = { availability: Availability; sourceWeekday: number; onSaved: () => void };

export function CopyDayForm({ availability, sourceWeekday, onSaved }: CopyDayFormProps) {
  const save = useSaveSchedule(availability);
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);

  function toggleWeekday(weekday: number, isChecked: boolean) {
    const otherWeekdays = targetWeekdays.filter((other) => other !== weekday);
    setTargetWeekdays(isChecked ? [...otherWeekdays, weekday] : otherWeekdays);
  }

  function copyHours() {
    const rules = copyRules(availability.rules, sourceWeekday, targetWeekdays);
    save.mutate({ rules }, { onSuccess: onSaved });
  }

  return (
    <>
      <Column>
        {DAYS.filter(({ weekday }) => weekday !== sourceWeekday).map(({ weekday, name }) => (
          <Checkbox
            key={weekday}
            label={name}
            isChecked={targetWeekdays.includes(weekday)}
            onChange={(isChecked) => toggleWeekday(weekday, isChecked)}
          />
        ))}
      </Column>
      <SaveScheduleButton
        save={save}
        label="Copy hours"
        refusal={targetWeekdays.length === 0 ? NO_DAY_SELECTED : null}
        onPress={copyHours}
      />
    </>
  );
}
