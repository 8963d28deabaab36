import { describeSlots } from '@loupe/domain/availability/format';
import type { MinuteRange } from '@loupe/domain/availability/schemas';
import { MINUTES_PER_DAY } from '@loupe/domain/time/durations';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

import { TimeField } from './time-field';

type RangeFieldsProps = {
  control: Control<MinuteRange>;
  /** Says how many slots the range gives. */
  showsSlots: boolean;
};

export function RangeFields({ control, showsSlots }: RangeFieldsProps) {
  const { slotMinutes } = useProfile();
  const isTextLarge = useIsTextLarge();
  const start = useController({ control, name: 'startMin', rules: { deps: 'endMin' } });
  const end = useController({ control, name: 'endMin' });
  const range = { startMin: start.field.value, endMin: end.field.value };
  const error = start.fieldState.error ?? end.fieldState.error;

  return (
    <>
      <Row wrap align="flex-start">
        <Column fill={!isTextLarge} style={isTextLarge && styles.fullWidth}>
          <TimeField label="From" value={range.startMin} onChange={start.field.onChange} />
        </Column>
        <Column fill>
          {/* As an end, 12:00 am is the midnight that ends the day. */}
          <TimeField
            label="Until"
            value={range.endMin % MINUTES_PER_DAY}
            onChange={(minute) => end.field.onChange(minute === 0 ? MINUTES_PER_DAY : minute)}
          />
        </Column>
      </Row>
      <FieldError message={error?.message} />
      {showsSlots && !error && range.startMin < range.endMin && (
        <Text variant="small" color="secondaryText">
          {describeSlots(range, slotMinutes)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
});
