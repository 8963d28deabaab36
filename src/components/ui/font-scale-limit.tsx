import { createContext, type PropsWithChildren, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { maxFontScales, sizes } from '@/constants/theme';

const MaxFontScaleContext = createContext<number>(maxFontScales.default);

type FontScaleLimitProps = PropsWithChildren<{ limit?: keyof typeof maxFontScales }>;

/** Limits the text size of an area that does not scroll, which would crowd out the one that does. */
export function FontScaleLimit({ limit = 'fixedArea', children }: FontScaleLimitProps) {
  return <MaxFontScaleContext value={maxFontScales[limit]}>{children}</MaxFontScaleContext>;
}

/** For a one-line bar that fills the narrowest screen: its text grows only with the screen's width. */
export function BarFontScaleLimit({ children }: PropsWithChildren) {
  const widthRatio = Math.max(1, useWindowDimensions().width / sizes.minScreenWidth);
  const maxFontScale = Math.min(widthRatio, maxFontScales.fixedArea);
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}
