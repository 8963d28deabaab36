import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Sits above a `ScrollBody`, and stays in view while it scrolls. */
export function PinnedSection({ children }: PropsWithChildren) {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
