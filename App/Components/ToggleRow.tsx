import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

const INDICATORS = {
  switch: {checkedIcon: 'toggle-switch', uncheckedIcon: 'toggle-switch-off-outline', size: 44},
  checkbox: {checkedIcon: 'checkbox-marked', uncheckedIcon: 'checkbox-blank-outline', size: 30},
  radio: {checkedIcon: 'radiobox-marked', uncheckedIcon: 'radiobox-blank', size: 30},
} as const;

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled'> {
  role?: keyof typeof INDICATORS;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the control, so that its label is part of the touch target. */
export function ToggleRow({role = 'switch', isChecked, onChange, ...rowProps}: ToggleRowProps) {
  const {checkedIcon, uncheckedIcon, size} = INDICATORS[role];
  const enabledColour = isChecked ? 'link' : 'inputBorder';
  const disabledColour = isChecked ? 'inputBorder' : 'separator';
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          name={isChecked ? checkedIcon : uncheckedIcon}
          size={size}
          colour={rowProps.isDisabled ? disabledColour : enabledColour}
        />
      }
    />
  );
}
