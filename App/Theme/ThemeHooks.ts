import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

import {LightPalette, type Palette} from './Palette';

export const PaletteContext = createContext(LightPalette);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Returns a hook for a style sheet that is built once per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  };
}
