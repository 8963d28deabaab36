import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
};

type RowProps = StackProps & {
  wrap?: boolean;
  justify?: 'center' | 'space-between' | 'flex-end';
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
};

export function Column({ gap, fill, style, ...props }: StackProps) {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap, justify, align = 'center', style, ...props }: RowProps) {
  const alignment = { justifyContent: justify, alignItems: align };
  return (
    <Column gap={gap} style={[styles.row, alignment, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
