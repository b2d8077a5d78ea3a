import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

/** A checkbox when `isSelected` is defined. It stays mounted across modes, so a long press can start a selection. */
export function SelectableRow({isSelected, ...rowProps}: ListRowProps & {isSelected?: boolean}) {
  if (isSelected === undefined) return <ListRow {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          colour={isSelected ? 'link' : 'inputBorder'}
        />
      }
    />
  );
}
