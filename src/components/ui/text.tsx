import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorName, colors, fonts, maxFontScales, typography } from '@/constants/theme';

import { useMaxFontScale } from './font-scale-limit';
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
  const maxFontScale = useMaxFontScale();
  const isLargeType = typography[variant].fontSize >= typography.title.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={
        isLargeType ? Math.min(maxFontScale, maxFontScales.largeType) : maxFontScale
      }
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

// A phone lays out text this way by itself. A browser would shrink it, or let a long word overflow.
const WEB_RESET = Platform.select<TextStyle>({
  web: { maxWidth: '100%', minWidth: 0, flexShrink: 0 },
});

const variantStyles = createStyleVariants(typography, (font) => ({ ...font, ...WEB_RESET }));
const colorStyles = createStyleVariants(colors, (color) => ({ color }));
const weightStyles = createStyleVariants(fonts, (fontFamily) => ({ fontFamily }));
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
