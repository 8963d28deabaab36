export const colors = {
  page: '#FDF8F3',
  card: '#FFFFFF',
  field: '#F7EDE4',
  tint: '#FDE6D8',
  divider: '#F0E4D9',
  outline: '#E6D5C6',
  text: '#26190F',
  secondaryText: '#6B5A4E',
  inverseText: '#FFFFFF',
  accent: '#B4421A',
  accentDark: '#8F3212',
  good: '#1B6B47',
  goodFill: '#E3F3EA',
  caution: '#855400',
  cautionFill: '#FDF0D5',
  bad: '#B0232F',
  badFill: '#FCE5E5',
  /** Behind photos and video. */
  stage: '#17100A',
  stageControl: 'rgba(23, 16, 10, 0.7)',
  chartBar: '#FAD3BC',
  scrim: 'rgba(38, 25, 15, 0.42)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** Pairs of text and fill colours, each with a contrast of at least 4.5. */
export const tones = {
  neutral: { text: 'secondaryText', fill: 'field' },
  accent: { text: 'accentDark', fill: 'tint' },
  good: { text: 'good', fill: 'goodFill' },
  caution: { text: 'caution', fill: 'cautionFill' },
  bad: { text: 'bad', fill: 'badFill' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;
export type Tone = keyof typeof tones;

export const gradients = {
  hero: ['#C24C1D', colors.accentDark],
  signIn: [colors.page, colors.tint],
} as const;

export const fonts = {
  regular: 'HankenGrotesk_400Regular',
  medium: 'HankenGrotesk_500Medium',
  semibold: 'HankenGrotesk_600SemiBold',
  bold: 'HankenGrotesk_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const;

/** How far text follows the system's text size. Type that is already large grows less. */
export const maxFontScales = { default: 2, largeType: 1.5, fixedArea: 1.3 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { field: 16, card: 24, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, minScreenWidth: 320, column: 480 } as const;

export const shadows = {
  card: '0 2px 10px rgba(122, 74, 38, 0.08)',
  raised: '0 8px 24px rgba(122, 74, 38, 0.2)',
  bottomBar: '0 -2px 14px rgba(122, 74, 38, 0.08)',
} as const;

export const animation = { durationMs: 220, pressedScale: 0.97, pressedOpacity: 0.85 } as const;
