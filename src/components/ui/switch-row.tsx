import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { ListRow } from './list-row';
import { Touchable } from './touchable';

type SwitchRowProps = {
  title: string;
  subtitle: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control, because a switch alone is smaller than a touch target. */
export function SwitchRow({ title, subtitle, isOn, disabled, onChange }: SwitchRowProps) {
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn, disabled && styles.disabled]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow title={title} subtitle={subtitle} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.secondaryText,
    backgroundColor: colors.field,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.5 },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.secondaryText },
  thumbOn: { backgroundColor: colors.card },
});
