export {CommonStyles} from './CommonStyles';
export {getControlFrame, getTintedFrame} from './FrameStyles';
export {DarkPalette, DimPalette, LightPalette, type Palette} from './Palette';
export {Sizes, Spacing} from './Spacing';
export {createThemedStyles, PaletteContext, usePalette} from './ThemeHooks';
export {FontFamilies, getMaxFontScale, Typography} from './Typography';
