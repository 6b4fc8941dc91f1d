/** One family for each weight: Android ignores `fontWeight` on a bundled font. */
export const fonts = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;

export type Weight = keyof typeof fonts;

export const typeScale = {
  display: { fontSize: 40, lineHeight: 48, fontFamily: fonts.bold },
  title: { fontSize: 24, lineHeight: 30, fontFamily: fonts.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fonts.bold },
  action: { fontSize: 16, lineHeight: 22, fontFamily: fonts.bold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fonts.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
} as const;

export type TypeVariant = keyof typeof typeScale;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { cell: 8, field: 12, card: 16, sheet: 28, pill: 999 } as const;
export const size = {
  control: 52,
  target: 44,
  chip: 36,
  tag: 24,
  icon: 20,
  barIcon: 22,
  tabBar: 50,
  dialRise: 32,
} as const;
