import {ListRow, type ListRowProps} from './ListRow';
import {ToggleIcon} from './ToggleIcon';

/** A checkbox when `isSelected` is defined. It stays mounted across modes, so a long press can start a selection. */
export function SelectableRow({isSelected, ...rowProps}: ListRowProps & {isSelected?: boolean}) {
  if (isSelected === undefined) return <ListRow {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      trailing={<ToggleIcon role="checkbox" isChecked={isSelected} />}
    />
  );
}
