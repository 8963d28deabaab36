import { createContext, type PropsWithChildren, use } from 'react';

import { maxFontScales } from '@/constants/theme';

const MaxFontScaleContext = createContext<number>(maxFontScales.default);

type FontScaleLimitProps = PropsWithChildren<{ limit?: keyof typeof maxFontScales }>;

/** Limits the text size of an area that does not scroll, which would crowd out the one that does. */
export function FontScaleLimit({ limit = 'fixedArea', children }: FontScaleLimitProps) {
  return <MaxFontScaleContext value={maxFontScales[limit]}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}
