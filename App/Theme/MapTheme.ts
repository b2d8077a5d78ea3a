import {DarkPalette} from './Palette';
import {usePalette} from './ThemeHooks';

export const MapSizes = {shapeStroke: 2, gridSpacing: 64, legendDot: 12} as const;

// Shading is translucent, so it uses brighter hues than the band colours, which are made for text.
const LIGHT_MAP_THEME = {
  isDark: false,
  background: '#F3F4F1',
  shading: {quiet: '#35B35C61', moderate: '#FFD43B5C', loud: '#F9731670', very_loud: '#D40F358F'},
  streetShading: {quiet: '#35B35C3D', moderate: '#FFD43B3D', loud: '#F9731640', very_loud: '#D40F3552'},
  staleShading: '#7A848838',
  areaFill: '#4CC3D92E',
  shadow: '0 1px 4px #00000040',
};

const DARK_MAP_THEME: MapTheme = {
  isDark: true,
  background: '#161C1F',
  shading: {quiet: '#2ECC8038', moderate: '#FFC9333D', loud: '#FF7A297A', very_loud: '#FF3D6BB8'},
  streetShading: {quiet: '#2ECC8026', moderate: '#FFC93326', loud: '#FF7A2945', very_loud: '#FF3D6B66'},
  staleShading: '#78858A38',
  areaFill: '#4CC3D92E',
  shadow: '0 1px 4px #00000099',
};

type MapTheme = typeof LIGHT_MAP_THEME;

export const useMapTheme = (): MapTheme => (usePalette() === DarkPalette ? DARK_MAP_THEME : LIGHT_MAP_THEME);
