import { zodResolver } from '@hookform/resolvers/zod';
import { addPeriod, suggestRange } from '@loupe/domain/availability/edits';
import { ALL_DAY } from '@loupe/domain/availability/ranges';
import {
  type Availability,
  type MinuteRange,
  minuteRangeSchema,
  type OverrideInput,
} from '@loupe/domain/availability/schemas';
import { getWeekday } from '@loupe/domain/time/calendar';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Checkbox } from '@/components/ui/checkbox';
import type { DateRange } from '@/components/ui/date-calendar';
import { useSaveSchedule } from '@/data/availability';

import { RangeFields } from './range-fields';
import { SaveScheduleButton } from './save-schedule-button';

type OverrideFormProps = {
  availability: Availability;
  kind: OverrideInput['kind'];
  dates: DateRange;
  onSaved: () => void;
};

export function OverrideForm({ availability, kind, dates, onSaved }: OverrideFormProps) {
  const isBlock = kind === 'block';
  const save = useSaveSchedule(availability);
  const [isAllDay, setIsAllDay] = useState(isBlock);
  const weekdayRules = availability.rules.filter(
    ({ weekday }) => weekday === getWeekday(dates.from),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(minuteRangeSchema),
    defaultValues: suggestRange(isBlock ? [] : weekdayRules),
  });

  function saveRange(range: MinuteRange) {
    const overrides = addPeriod(availability.overrides, { kind, ...dates, ...range });
    save.mutate({ overrides }, { onSuccess: onSaved });
  }

  return (
    <>
      {isBlock && <Checkbox label="All day" isChecked={isAllDay} onChange={setIsAllDay} />}
      {!isAllDay && <RangeFields control={control} showsSlots={!isBlock} />}
      <SaveScheduleButton
        save={save}
        label={isBlock ? 'Block' : 'Save hours'}
        onPress={() => (isAllDay ? saveRange(ALL_DAY) : void handleSubmit(saveRange)())}
      />
    </>
  );
}
