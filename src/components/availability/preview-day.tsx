import type { Slot } from '@loupe/domain/availability/schemas';
import { formatWeekdayAndDate, getWeekdayName } from '@loupe/domain/time/format';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';

import { countSlots, summarizeSlots } from './slot-counts';

// Seven columns must fit at any text size. The selected day's details below them scale freely.
const MAX_FONT_SCALE = 1.2;

type PreviewDayProps = { date: string; slots: Slot[]; isSelected: boolean; onPress: () => void };

export function PreviewDay({ date, slots, isSelected, onPress }: PreviewDayProps) {
  const openCount = countSlots(slots, 'open');
  const tone = openCount > 0 ? tones.good : tones.neutral;
  return (
    <Touchable
      role="radio"
      aria-label={`${formatWeekdayAndDate(date)}: ${summarizeSlots(slots)}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.day, isSelected && styles.selected]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'inverseText' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {getWeekdayName(date).slice(0, 3)}
      </Text>
      <Text
        variant="subheading"
        color={isSelected ? 'inverseText' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </Text>
      <Text
        variant="caption"
        weight="semibold"
        color={tone.text}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.count, { backgroundColor: colors[tone.fill] }]}
      >
        {openCount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '14.28%',
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: colors.accent },
  count: { minWidth: 28, marginTop: spacing.xs, borderRadius: radii.pill, overflow: 'hidden' },
});
