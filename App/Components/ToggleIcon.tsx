import {Icon} from './Icon';

const ICON_NAMES = {
  switch: {checked: 'toggle-switch', unchecked: 'toggle-switch-off-outline'},
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

export type ToggleRole = keyof typeof ICON_NAMES;

interface ToggleIconProps {
  role: ToggleRole;
  size?: number;
  isChecked: boolean;
  isDisabled?: boolean;
}

export function ToggleIcon({role, size, isChecked, isDisabled}: ToggleIconProps) {
  const name = ICON_NAMES[role][isChecked ? 'checked' : 'unchecked'];
  const enabledColour = isChecked ? 'link' : 'inputBorder';
  const disabledColour = isChecked ? 'inputBorder' : 'separator';
  return <Icon name={name} size={size} colour={isDisabled ? disabledColour : enabledColour} />;
}
