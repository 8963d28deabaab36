import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { FontScaleLimit } from './font-scale-limit';

/** Sits beside a `ScrollBody` or a `PagedList`, and stays in view while it scrolls. */
export function PinnedSection({ children }: PropsWithChildren) {
  return (
    <View style={styles.section}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
