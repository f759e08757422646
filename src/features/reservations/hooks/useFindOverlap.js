import { useReservationsByUnitId } from '../../../hooks/useRecords.js';
import { findFormOverlap } from '../formOverlap.js';

/** Returns `findFormOverlap`, bound to `target` and the current reservations. */
export function useFindOverlap(target) {
  const reservationsByUnitId = useReservationsByUnitId();
  return (values) => findFormOverlap(values, target, reservationsByUnitId);
}
