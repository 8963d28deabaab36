import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export type TagProps = { label: string; tone?: Tone; icon?: IconName; numberOfLines?: number };

/** A short, read-only fact or status. `Chip` is its tappable counterpart. */
export function Tag({ label, tone = 'neutral', icon, numberOfLines }: TagProps) {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <Text
        variant="caption"
        weight="semibold"
        color={text}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
