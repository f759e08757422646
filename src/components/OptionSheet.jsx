import OptionRow from './OptionRow.jsx';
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
          <OptionRow
            key={option.value}
            isSelected={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            leading={option.leading}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
