import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';

import { listReservationsInRange } from '../../../domain/overlap.js';
import { useTimelineState } from '../TimelineContext.jsx';

function createMountedSelector(unitReservations) {
  let range = null;
  let reservations = [];
  return function selectMountedReservations({ mountedRange }) {
    if (mountedRange !== range) {
      const nextReservations = listReservationsInRange(unitReservations, mountedRange);
      range = mountedRange;
      reservations = shallow(reservations, nextReservations) ? reservations : nextReservations;
    }
    return reservations;
  };
}

/** Returns those of `unitReservations` near the viewport. Renders only when that set changes. */
export function useMountedReservations(unitReservations) {
  const selector = useMemo(() => createMountedSelector(unitReservations), [unitReservations]);
  return useTimelineState(selector);
}
