import type {Palette} from './Palette';
import {Sizes} from './Spacing';

/** The grey border of inputs and chips. */
export const getControlFrame = (palette: Palette) => ({
  borderWidth: Sizes.borderWidth,
  borderColor: palette.inputBorder,
  borderRadius: Sizes.controlRadius,
});

/** The brand border and tint of cards and tags. */
export const getTintedFrame = (palette: Palette, borderRadius: number) => ({
  borderWidth: Sizes.borderWidth,
  borderColor: palette.brand,
  borderRadius,
  backgroundColor: palette.brandTint,
});
