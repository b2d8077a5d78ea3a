import {classifyBand} from '../../core/acoustics/bands';
import type {MarkerAppearance} from '../Services/MapViewProps';
import type {Palette} from './Palette';
import {Sizes} from './Spacing';
import {Typography} from './Typography';

export const MarkerSizes = {body: 30, userDot: 18, border: 2, halo: 38, haloOpacity: 0.3} as const;

/** A cell is square; a cluster is round, with a halo. After a change, run `npm run generate:markers`. */
export function describeMarker(appearance: MarkerAppearance, palette: Palette) {
  const {kind} = appearance;
  const size = kind === 'user' ? MarkerSizes.userDot : MarkerSizes.body;
  const {fontSize} = 'levelDb' in appearance && appearance.levelDb >= 100 ? Typography.caption : Typography.smallBold;
  const shape = {size, fontSize, radius: kind === 'cell' ? Sizes.controlRadius : size / 2, hasHalo: kind !== 'cell'};
  if (kind === 'user') return {...shape, colour: palette.link, text: ''};
  if (kind === 'pin') return {...shape, colour: palette.link, text: appearance.areaName};
  const colour = appearance.isStale ? palette.secondaryText : palette.bands[classifyBand(appearance.levelDb)];
  return {...shape, colour, text: String(appearance.levelDb)};
}
