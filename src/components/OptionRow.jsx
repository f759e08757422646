import Icon from './Icon.jsx';
import Row from './Row.jsx';

/** A `Row` that acts as a radio button. */
export default function OptionRow({ isSelected, ...rowProps }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="checkmark" color="accent" />}
      {...rowProps}
    />
  );
}
