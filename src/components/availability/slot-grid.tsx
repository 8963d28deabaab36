import type { Slot } from '@loupe/domain/availability/schemas';
import { formatTimeRange } from '@loupe/domain/time/format';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing, type Tone, tones } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

const STATES: Record<Slot['state'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'good' },
  held: { label: 'Held for a request', tone: 'caution' },
  booked: { label: 'Booked', tone: 'accent' },
  blocked: { label: 'Blocked', tone: 'neutral' },
};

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
  const isTextLarge = useIsTextLarge();
  const time = formatTimeRange(start, end);
  return (
    <View
      role="listitem"
      aria-label={`${time}, ${label}`}
      accessible
      style={[styles.tile, isTextLarge && styles.fullWidth, { backgroundColor: colors[fill] }]}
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
    paddingLeft: spacing.md,
    borderRadius: radii.field,
  },
  fullWidth: { width: '100%' },
  blocked: { textDecorationLine: 'line-through' },
});
