import type {TextStyle} from 'react-native';

const MAX_SCALED_FONT_SIZE = 36;

// Each name is both the Android asset name and the iOS PostScript name.
export const FontFamilies = {regular: 'Roboto-Regular', bold: 'Roboto-Bold'} as const;

export const Typography = {
  body: {fontFamily: FontFamilies.regular, fontSize: 18, lineHeight: 24},
  bold: {fontFamily: FontFamilies.bold, fontSize: 18, lineHeight: 24},
  small: {fontFamily: FontFamilies.regular, fontSize: 15, lineHeight: 20},
  smallBold: {fontFamily: FontFamilies.bold, fontSize: 15, lineHeight: 20},
  caption: {fontFamily: FontFamilies.regular, fontSize: 12, lineHeight: 16},
  tabLabel: {fontFamily: FontFamilies.regular, fontSize: 11, lineHeight: 14, letterSpacing: -0.3},
  heading: {fontFamily: FontFamilies.bold, fontSize: 22, lineHeight: 28},
  figure: {fontFamily: FontFamilies.bold, fontSize: 30, lineHeight: 36, fontVariant: ['tabular-nums']},
  level: {fontFamily: FontFamilies.bold, fontSize: 80, lineHeight: 88, fontVariant: ['tabular-nums']},
} satisfies Record<string, TextStyle>;

/** Limits the system's font scale. Type that is already large grows less, so that a word still fits on a line. */
export const getMaxFontScale = (variant: keyof typeof Typography) =>
  Math.max(1, MAX_SCALED_FONT_SIZE / Typography[variant].fontSize);
