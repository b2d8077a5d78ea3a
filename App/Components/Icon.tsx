import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import {Sizes, usePalette} from '../Theme';
import type {PaletteColour} from './AppText';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: PaletteColour;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({name, size = Sizes.icon, colour = 'text'}: IconProps) {
  const palette = usePalette();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={palette[colour]} />;
}
