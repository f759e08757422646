import Sheet from '../Sheet.jsx';
import Calendar from './Calendar.jsx';

/** Picks one date and closes. */
export default function DateSheet({ value, onChange, onClose, ...sheetProps }) {
  function selectDate(date) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <Calendar start={value} onDatePress={selectDate} />
    </Sheet>
  );
}
