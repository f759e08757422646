import { findOverlappingReservation } from '../../../domain/overlap.js';
import { holdsNights } from '../../../domain/reservations.js';
import { useReservationsByUnitId } from '../../../hooks/useRecords.js';

function holdsSameNights(reservation, { unitId, checkIn, checkOut }) {
  return (
    holdsNights(reservation) &&
    reservation.unitId === unitId &&
    reservation.checkIn === checkIn &&
    reservation.checkOut === checkOut
  );
}

/**
 * Returns `findOverlap(values)`, which gives `null` or `{ reservation, preventsSave }`. An overlap
 * that `storedReservation` already has, such as a platform's double booking, does not prevent it.
 */
export function useFindOverlap({ reservation: { id }, storedReservation }) {
  const reservationsByUnitId = useReservationsByUnitId();

  return function findOverlap(values) {
    if (!values.checkIn || !values.checkOut || !holdsNights(values)) {
      return null;
    }
    const unitReservations = reservationsByUnitId.get(values.unitId) ?? [];
    const reservation = findOverlappingReservation(unitReservations, { ...values, id });
    if (!reservation) {
      return null;
    }
    const isStoredOverlap = storedReservation && holdsSameNights(storedReservation, values);
    return { reservation, preventsSave: !isStoredOverlap };
  };
}
