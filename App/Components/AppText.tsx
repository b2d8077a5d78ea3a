import {Text, type TextProps} from 'react-native';

import {getMaxFontScale, Typography, usePalette, type Palette} from '../Theme';

export type PaletteColour = Exclude<keyof Palette, 'bands'>;

interface AppTextProps extends TextProps {
  variant?: keyof typeof Typography;
  colour?: PaletteColour;
}

export function AppText({variant = 'body', colour = 'text', style, ...textProps}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[Typography[variant], {color: palette[colour]}, style]}
      {...textProps}
    />
  );
}
