import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, colors, fonts, typography } from '@/constants/theme';

import { createStyleVariants } from './style-variants';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: keyof typeof alignStyles;
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      style={[
        variantStyles[variant],
        colorStyles[color],
        weight && weightStyles[weight],
        align && alignStyles[align],
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const colorStyles = createStyleVariants(colors, (color) => ({ color }));
const weightStyles = createStyleVariants(fonts, (fontFamily) => ({ fontFamily }));
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
