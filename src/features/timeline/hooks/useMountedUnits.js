import { useReservationsByUnitId, useUnits } from '../../../hooks/useRecords.js';
import { getPreviewRowIndex } from '../rowOrder.js';
import { useTimelineState } from '../TimelineContext.jsx';

const NO_RESERVATIONS = [];

/**
 * Returns `{ unit, unitReservations, rowIndex, isDragged }` for each unit near the viewport. The
 * row in which a drag began is always included, because unmounting a touched view ends the touch.
 */
export function useMountedUnits() {
  const units = useUnits();
  const reservationsByUnitId = useReservationsByUnitId();
  const { firstIndex, lastIndex } = useTimelineState((state) => state.mountedRows);
  const unitDrag = useTimelineState((state) => state.unitDrag);
  const originUnitId = useTimelineState((state) => state.dragOrigin?.unitId);

  return (unitDrag?.units ?? units)
    .map((unit, unitIndex) => ({
      unit,
      unitReservations: reservationsByUnitId.get(unit.id) ?? NO_RESERVATIONS,
      rowIndex: getPreviewRowIndex(unitIndex, unitDrag),
      isDragged: unitIndex === unitDrag?.fromIndex,
    }))
    .filter(
      ({ unit, rowIndex, isDragged }) =>
        isDragged || unit.id === originUnitId || (rowIndex >= firstIndex && rowIndex <= lastIndex),
    );
}
