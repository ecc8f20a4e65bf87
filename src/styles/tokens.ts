export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const SCREEN_MARGIN = SPACING.xl;

export const RADIUS = {
  control: 12,
  card: 16,
  sheet: 24,
  header: 30,
  pill: 999,
} as const;

export const SIZE = {
  touchTarget: 44,
  control: 52,
  row: 56,
  addButton: 56,
} as const;

/** Android needs one font family per weight, so styles never set fontWeight. */
export const FONT = {
  regular: 'Commissioner-Regular',
  medium: 'Commissioner-Medium',
  semiBold: 'Commissioner-SemiBold',
  bold: 'Commissioner-Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT.bold, fontSize: 32, lineHeight: 39 },
  heading: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONT.semiBold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 20 },
  amount: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONT.semiBold, fontSize: 12, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

/** Titles and buttons grow less, since they stay in view above or below a form. */
export const MAX_HEADLINE_FONT_SCALE = 1.5;
