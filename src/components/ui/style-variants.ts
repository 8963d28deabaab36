import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** A style for each of `values`, created once. The web build converts inline styles on each render. */
export function createStyleVariants<
  Name extends string,
  Value,
  Style extends TextStyle | ViewStyle,
>(values: Record<Name, Value>, createStyle: (value: Value) => Style): Record<Name, Style> {
  const entries = Object.entries<Value>(values).map(([name, value]) => [name, createStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, Style>);
}
