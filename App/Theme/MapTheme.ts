import {DarkPalette} from './Palette';
import {usePalette} from './ThemeHooks';

export const MapSizes = {shapeStroke: 2, gridSpacing: 64} as const;

// Shading is translucent, so it uses brighter hues than the band colours, which are made for text.
const LIGHT_MAP_THEME = {
  isDark: false,
  ground: '#F3F4F1',
  shading: {quiet: '#22A86573', moderate: '#F2C2306B', loud: '#F2701D7A', very_loud: '#CC0F4085'},
  staleShading: '#7A848838',
  areaFill: '#4CC3D92E',
  shadow: '0 1px 4px #00000040',
};

const DARK_MAP_THEME: MapTheme = {
  isDark: true,
  ground: '#161C1F',
  shading: {quiet: '#2ECC8052', moderate: '#F2CD4547', loud: '#FF782970', very_loud: '#FF2E638F'},
  staleShading: '#78858A38',
  areaFill: '#4CC3D92E',
  shadow: '0 1px 4px #00000099',
};

type MapTheme = typeof LIGHT_MAP_THEME;

export const useMapTheme = (): MapTheme => (usePalette() === DarkPalette ? DARK_MAP_THEME : LIGHT_MAP_THEME);
