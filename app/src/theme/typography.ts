import { Platform, type TextStyle } from 'react-native';

// For a character that the font lacks, a phone uses its system font, but a browser a serif one.
const FALLBACK_FAMILIES = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

// Android selects a custom font's weight by family name, not by `fontWeight`.
const medium = { fontFamily: `Inter_500Medium${FALLBACK_FAMILIES}` };
const bold = { fontFamily: `Inter_700Bold${FALLBACK_FAMILIES}` };
const extraBold = { fontFamily: `Inter_800ExtraBold${FALLBACK_FAMILIES}` };

export const typography = {
  title: { ...extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { ...extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  code: { ...extraBold, fontSize: 20, lineHeight: 26, letterSpacing: 2 },
  figure: { ...bold, fontSize: 17, lineHeight: 22 },
  strong: { ...bold, fontSize: 15, lineHeight: 20 },
  // Below 16, Safari zooms the page when a field gets focus.
  input: { ...medium, fontSize: 16 },
  prose: { ...medium, fontSize: 15, lineHeight: 22 },
  body: { ...medium, fontSize: 14, lineHeight: 20 },
  label: { ...bold, fontSize: 13, lineHeight: 18 },
  tileLabel: { ...bold, fontSize: 12, lineHeight: 16 },
  detail: { ...medium, fontSize: 13, lineHeight: 18 },
  caption: { ...medium, fontSize: 11, lineHeight: 15 },
  captionStrong: { ...bold, fontSize: 11, lineHeight: 15 },
  overline: {
    ...bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** As in the systems' own type scales, text that is already large grows less. */
export const maxFontScaleByVariant: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  heading: 1.6,
  code: 1.6,
};
