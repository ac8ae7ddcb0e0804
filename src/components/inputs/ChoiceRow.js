import { ListRow } from '../cards/ListRow';
import { Icon } from '../text/Icon';

/** A ListRow that is one choice of a radio group. */
export function ChoiceRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'primary' : 'controlBorder'}
        />
      }
      {...rowProps}
    />
  );
}
