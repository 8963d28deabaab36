import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, colors, fonts, typography } from '@/constants/theme';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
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
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
