import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

import { createStyleVariants } from './style-variants';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
};

type RowProps = StackProps & {
  wrap?: boolean;
  justify?: keyof typeof justifyStyles;
  align?: keyof typeof alignStyles;
};

export function Column({ gap, fill, style, ...props }: StackProps) {
  return (
    <View
      // React Native flattens a layout-only view away, and its live region with it.
      collapsable={!props['aria-live']}
      style={[gap && gapStyles[gap], fill && styles.fill, style]}
      {...props}
    />
  );
}

export function Row({ gap = 'sm', wrap, justify, align = 'center', style, ...props }: RowProps) {
  const alignment = [justify && justifyStyles[justify], alignStyles[align]];
  return (
    <Column gap={gap} style={[styles.row, alignment, wrap && styles.wrap, style]} {...props} />
  );
}

const gapStyles = createStyleVariants(spacing, (gap) => ({ gap }));

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
  'flex-end': { justifyContent: 'flex-end' },
});

const alignStyles = StyleSheet.create({
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
