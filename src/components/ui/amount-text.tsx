import { useWindowDimensions } from 'react-native';

import { maxFontScales, sizes, spacing, typography } from '@/constants/theme';

import { Text, type TextProps } from './text';

/** The page's gutters and a card's padding. */
const HORIZONTAL_PADDING = 4 * spacing.gutter;
/** A digit's width as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.56;

type AmountTextProps = Pick<TextProps, 'variant' | 'color'> & { children: string };

/** A prominent amount, in type small enough that it is never split across lines. */
export function AmountText({ variant = 'title', color, children }: AmountTextProps) {
  const lineWidth = Math.min(useWindowDimensions().width, sizes.column) - HORIZONTAL_PADDING;
  const maxFontSize = Math.floor(lineWidth / (children.length * DIGIT_WIDTH_RATIO));
  const fittingScale = maxFontSize / typography[variant].fontSize;
  return (
    <Text
      variant={variant}
      color={color}
      maxFontSizeMultiplier={Math.max(1, Math.min(fittingScale, maxFontScales.largeType))}
      style={fittingScale < 1 && { fontSize: maxFontSize }}
    >
      {children}
    </Text>
  );
}
