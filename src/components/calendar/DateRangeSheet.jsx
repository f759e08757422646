import Sheet from '../Sheet.jsx';
import DateRangePicker from './DateRangePicker.jsx';

/** A `DateRangePicker` in a sheet, which closes when the range is complete. */
export default function DateRangeSheet({
  isVisible,
  title = 'Choose dates',
  onChange,
  onClose,
  ...pickerProps
}) {
  function selectRange(range) {
    onClose();
    onChange(range);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <DateRangePicker onChange={selectRange} {...pickerProps} />
    </Sheet>
  );
}
