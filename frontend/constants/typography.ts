/** Each weight is a family of its own, because Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILY.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: FONT_FAMILY.extraBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  bodyLarge: { fontFamily: FONT_FAMILY.regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  /** Tab labels and counters only: five German tab labels must fit a 320 wide window. */
  micro: { fontFamily: FONT_FAMILY.bold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
