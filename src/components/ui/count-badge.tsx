import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Text } from './text';

const MAX_SHOWN_COUNT = 99;

/** Sits on its parent's top right corner. The parent's accessible name must include the count. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={styles.badge} aria-hidden>
      <Text variant="caption" weight="bold" color="inverseText" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
});
