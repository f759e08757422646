import { memo, useMemo } from 'react';

import ReservationBar from './ReservationBar.jsx';
import { useMountedReservations } from '../hooks/useMountedReservations.js';
import { createLaneLookup } from '../lanes.js';
import { useTimelineState } from '../TimelineContext.jsx';

/** The bars of one unit that are near the viewport, and the dragged one wherever it is. */
function UnitBars({ unit, unitReservations, ...barProps }) {
  const highlightedId = useTimelineState((state) => state.highlightedReservationId);
  const draggedReservation = useTimelineState(({ dragOrigin }) =>
    dragOrigin?.unitId === unit.id ? dragOrigin.reservation : undefined,
  );
  const getLane = useMemo(() => createLaneLookup(unitReservations), [unitReservations]);

  const reservations = [...useMountedReservations(unitReservations)];
  if (draggedReservation && !reservations.some(({ id }) => id === draggedReservation.id)) {
    reservations.push(draggedReservation);
  }
  const hasBlock = reservations.some(({ status }) => status === 'blocked');
  const hatchedRange = useTimelineState((state) => hasBlock && state.mountedRange);

  return reservations.map((reservation) => (
    <ReservationBar
      key={reservation.id}
      reservation={reservation}
      unit={unit}
      lane={getLane(reservation)}
      hatchedRange={reservation.status === 'blocked' ? hatchedRange : undefined}
      isHighlighted={reservation.id === highlightedId}
      isDragged={reservation.id === draggedReservation?.id}
      {...barProps}
    />
  ));
}

export default memo(UnitBars);
