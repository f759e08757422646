import Icon from './Icon.jsx';
import Row from './Row.jsx';
import RowGroup from './RowGroup.jsx';
import Sheet from './Sheet.jsx';

/** Picks one of `options`, an array of `{ value, label, subtitle?, leading? }`, and closes. */
export default function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <RowGroup role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <Row
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            leading={option.leading}
            trailing={option.value === value && <Icon name="checkmark" color="accent" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
