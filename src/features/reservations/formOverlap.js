import { findOverlappingReservation } from '../../domain/overlap.js';
import { holdsNights } from '../../domain/reservations.js';

function holdsSameNights(reservation, { unitId, checkIn, checkOut }) {
  return (
    holdsNights(reservation) &&
    reservation.unitId === unitId &&
    reservation.checkIn === checkIn &&
    reservation.checkOut === checkOut
  );
}

/**
 * Returns `null`, or the `{ reservation, preventsSave }` that the form `values` overlap. An overlap
 * that is already stored, such as a feed's conflict, does not prevent a save.
 */
export function findFormOverlap(values, target, reservationsByUnitId) {
  if (!values.checkIn || !values.checkOut || !holdsNights(values)) {
    return null;
  }
  const { id } = target.reservation;
  const unitReservations = reservationsByUnitId.get(values.unitId) ?? [];
  const reservation = findOverlappingReservation(unitReservations, { ...values, id });
  if (!reservation) {
    return null;
  }
  const isStored = target.storedReservation && holdsSameNights(target.storedReservation, values);
  return { reservation, preventsSave: !isStored };
}
