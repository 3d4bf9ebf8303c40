import { Platform } from 'react-native';

export const fonts = {
  regular: 'Saira_400Regular',
  medium: 'Saira_500Medium',
  semibold: 'Saira_600SemiBold',
  bold: 'Saira_700Bold',
};

// Saira's ascent plus descent, as a multiple of the font size.
const NATURAL_LINE_HEIGHT = 1.574;

/**
 * iOS removes from the top all that `lineHeight` lacks of the natural height, where Android centres
 * the text. `top` centres it again. Below 1.33 times `fontSize`, iOS clips the accent of a capital.
 */
function createTextStyle(fontFamily, fontSize, lineHeight) {
  const top = (fontSize * NATURAL_LINE_HEIGHT - lineHeight) / 2;
  return { fontFamily, fontSize, lineHeight, ...(Platform.OS === 'ios' && { top }) };
}

export const typography = {
  hero: createTextStyle(fonts.bold, 48, 58),
  display: createTextStyle(fonts.bold, 34, 42),
  title: createTextStyle(fonts.bold, 24, 32),
  heading: createTextStyle(fonts.bold, 20, 27),
  subheading: createTextStyle(fonts.bold, 17, 23),
  body: createTextStyle(fonts.regular, 15, 22),
  bodyStrong: createTextStyle(fonts.bold, 15, 21),
  caption: createTextStyle(fonts.regular, 13, 18),
  label: createTextStyle(fonts.semibold, 13, 18),
  small: createTextStyle(fonts.regular, 12, 16),
  overline: {
    ...createTextStyle(fonts.bold, 12, 16),
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  tab: createTextStyle(fonts.semibold, 11, 15),
};

/** Has no lineHeight, which misplaces the text of a single-line TextInput on iOS. */
export const inputTypography = { fontFamily: fonts.regular, fontSize: 16 };

/** Caps the scaling of large type, as the platforms do, so that a word still fits on a line. */
export const maxFontScales = { hero: 1.3, display: 1.3, title: 1.5, heading: 1.7 };

/** Caps text scaling in bars of fixed width: the header and the tab bar. */
export const BAR_MAX_FONT_SCALE = 1.2;
