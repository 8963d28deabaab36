import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { BarFontScaleLimit } from './font-scale-limit';
import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  return (
    <BarFontScaleLimit>
      <View role="tablist" style={styles.track}>
        {props.segments.map(({ value, label }) => {
          const isSelected = value === props.value;
          return (
            <Touchable
              key={value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => props.onChange(value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Text
                variant="small"
                weight="semibold"
                align="center"
                color={isSelected ? 'inverseText' : 'secondaryText'}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BarFontScaleLimit>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accent },
});
