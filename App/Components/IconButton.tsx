import {Pressable} from 'react-native';

import {CommonStyles} from '../Theme';
import type {PaletteColour} from './AppText';
import {Icon, type IconName} from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  size?: number;
  colour?: PaletteColour;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({icon, label, size, colour = 'link', isDisabled, onPress}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [CommonStyles.touchTarget, pressed && CommonStyles.pressed]}
    >
      <Icon name={icon} size={size} colour={isDisabled ? 'inputBorder' : colour} />
    </Pressable>
  );
}
