import UnitPickerSheet from './UnitPickerSheet.jsx';
import { getRoomCount } from '../unitMatching.js';

export default function RowUnitsSheet({ row, plan, onClose }) {
  const roomCount = getRoomCount(row);
  const subject = row.guestName ?? `row ${row.rowNumber}`;
  return (
    <UnitPickerSheet
      title={`${roomCount === 1 ? 'Unit' : `${roomCount} units`} for ${subject}`}
      units={plan.unitMatching.units}
      requiredCount={roomCount}
      initialUnits={plan.unitMatching.listRowUnits(row)}
      onSubmit={(unitNames) => plan.chooseRowUnits(row, unitNames)}
      onClose={onClose}
    />
  );
}
