import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

import { Row } from './stack';

/** One line of chips that scrolls sideways, across its parent's gutters. */
export function ChipScroller(props: Omit<ViewProps, 'style'>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row style={styles.chips} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { paddingHorizontal: spacing.gutter },
});
