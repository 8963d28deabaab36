import { type Slot, slotSchema } from '@loupe/domain/availability/schemas';
import { formatTimeRange } from '@loupe/domain/time/format';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing, type Tone, tones } from '@/constants/theme';

const STATES: Record<Slot['state'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'good' },
  held: { label: 'Held for a request', tone: 'caution' },
  booked: { label: 'Booked', tone: 'accent' },
  blocked: { label: 'Blocked', tone: 'neutral' },
};

export function countSlots(slots: Slot[], state: Slot['state']): number {
  return slots.filter((slot) => slot.state === state).length;
}

/** "12 open, 3 booked". */
export function summarizeSlots(slots: Slot[]): string {
  if (slots.length === 0) return 'No slots';
  return slotSchema.shape.state.options
    .filter((state) => countSlots(slots, state) > 0)
    .map((state) => `${countSlots(slots, state)} ${state}`)
    .join(', ');
}

export function SlotGrid({ slots }: { slots: Slot[] }) {
  if (slots.length === 0) {
    return <Text color="secondaryText">To open this day, add hours under Weekly or Dates.</Text>;
  }
  return (
    <View role="list" aria-label="Slots" style={styles.grid}>
      {slots.map((slot) => (
        <SlotTile key={slot.id} slot={slot} />
      ))}
    </View>
  );
}

function SlotTile({ slot: { start, end, state } }: { slot: Slot }) {
  const { label, tone } = STATES[state];
  const { text, fill } = tones[tone];
  const time = formatTimeRange(start, end);
  return (
    <View
      role="listitem"
      aria-label={`${time}, ${label}`}
      accessible
      style={[styles.tile, { backgroundColor: colors[fill] }]}
    >
      <Text variant="small" weight="semibold" style={state === 'blocked' && styles.blocked}>
        {time}
      </Text>
      <Text variant="caption" weight="medium" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  tile: {
    width: '48.8%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  blocked: { textDecorationLine: 'line-through' },
});
