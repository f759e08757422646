import { memo } from 'react';

import RowSlot from './RowSlot.jsx';
import UnitBars from './UnitBars.jsx';
import { useMountedUnits } from '../hooks/useMountedUnits.js';

const BarRow = memo(function BarRow({ rowIndex, ...unitBarsProps }) {
  return (
    <RowSlot rowIndex={rowIndex}>
      <UnitBars {...unitBarsProps} />
    </RowSlot>
  );
});

export default function BarRows(barProps) {
  return useMountedUnits().map(({ unit, unitReservations, rowIndex }) => (
    <BarRow
      key={unit.id}
      unit={unit}
      unitReservations={unitReservations}
      rowIndex={rowIndex}
      {...barProps}
    />
  ));
}
