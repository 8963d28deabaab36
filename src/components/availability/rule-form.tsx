import { zodResolver } from '@hookform/resolvers/zod';
import { suggestRange } from '@loupe/domain/availability/edits';
import { checkRuleOverlap } from '@loupe/domain/availability/rules';
import {
  type Availability,
  type MinuteRange,
  minuteRangeSchema,
  type RuleInput,
} from '@loupe/domain/availability/schemas';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useSaveSchedule } from '@/data/availability';
import { useIsOnline } from '@/data/network';

import { RangeFields } from './range-fields';
import { SaveScheduleButton } from './save-schedule-button';

type RuleFormProps = {
  availability: Availability;
  weekday: number;
  /** The rule to edit. Without it, the form adds one. */
  rule?: RuleInput;
  onSaved: () => void;
};

export function RuleForm({ availability, weekday, rule, onSaved }: RuleFormProps) {
  const save = useSaveSchedule(availability);
  const removal = useSaveSchedule(availability);
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(minuteRangeSchema),
    defaultValues:
      rule ?? suggestRange(availability.rules.filter((other) => other.weekday === weekday)),
  });
  // A save whose reply was lost may have stored its rule, and the retry must not overlap that.
  const lastSentRule = save.variables?.rules?.at(-1);
  const otherRules = availability.rules.filter(
    (other) => !isSameRule(other, rule) && !isSameRule(other, lastSentRule),
  );

  function saveRange(range: MinuteRange) {
    const rules = [...otherRules, { ...range, weekday }];
    const overlap = checkRuleOverlap(rules);
    if (overlap) setError('endMin', { message: overlap.message });
    else save.mutate({ rules }, { onSuccess: onSaved });
  }

  return (
    <>
      <RangeFields control={control} showsSlots />
      <SaveScheduleButton
        save={save}
        label="Save hours"
        disabled={removal.isPending}
        onPress={() => void handleSubmit(saveRange)()}
      />
      <ErrorNotice error={removal.error} />
      {rule && (
        <Button
          label="Remove these hours"
          variant="secondary"
          disabled={!isOnline || save.isPending}
          isLoading={removal.isPending}
          onPress={() => removal.mutate({ rules: otherRules }, { onSuccess: onSaved })}
        />
      )}
    </>
  );
}

/** Compares by value, because a rule gets a new id on every save. */
function isSameRule(first: RuleInput, second: RuleInput | undefined): boolean {
  return (
    first.weekday === second?.weekday &&
    first.startMin === second.startMin &&
    first.endMin === second.endMin
  );
}
