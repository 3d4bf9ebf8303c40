export const fonts = {
  regular: 'Saira_400Regular',
  medium: 'Saira_500Medium',
  semibold: 'Saira_600SemiBold',
  bold: 'Saira_700Bold',
};

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 58 },
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
};

/** Has no lineHeight, which misplaces the text of a single-line TextInput on iOS. */
export const inputTypography = { fontFamily: fonts.regular, fontSize: 16 };

/** Caps text scaling in bars of fixed width: the header and the tab bar. */
export const BAR_MAX_FONT_SCALE = 1.2;
