import {Sizes} from '../Theme';
import {ListRow, type ListRowProps} from './ListRow';
import {ToggleIcon, type ToggleRole} from './ToggleIcon';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled'> {
  role?: ToggleRole;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the control, so that its label is part of the touch target. */
export function ToggleRow({role = 'switch', isChecked, onChange, ...rowProps}: ToggleRowProps) {
  const size = role === 'switch' ? Sizes.switchIcon : Sizes.checkboxIcon;
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={<ToggleIcon role={role} size={size} isChecked={isChecked} isDisabled={rowProps.isDisabled} />}
    />
  );
}
