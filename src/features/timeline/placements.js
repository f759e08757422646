/** A `placement` is `{ id, unitId, checkIn, checkOut }`: where a reservation is on the grid. */
import { MAX_DATE, MIN_DATE } from '../../domain/limits.js';
import { describeOverlap, findOverlappingReservation } from '../../domain/overlap.js';
import { calculateTotalCents, holdsNights } from '../../domain/reservations.js';

export function getPlacement({ id, unitId, checkIn, checkOut }) {
  return { id, unitId, checkIn, checkOut };
}

function isSamePlacement(first, second) {
  return ['unitId', 'checkIn', 'checkOut'].every((field) => first[field] === second[field]);
}

/** Returns the new placement of each reservation that `plan` changes: two for a swap. */
export function listPlacements(plan) {
  const { reservation, otherReservation } = plan;
  if (!reservation || isSamePlacement(plan, reservation)) {
    return [];
  }
  const placement = getPlacement({ ...plan, id: reservation.id });
  return otherReservation
    ? [placement, getPlacement({ ...otherReservation, unitId: reservation.unitId })]
    : [placement];
}

function findRecordError(reservation, { checkIn, checkOut }) {
  if (!reservation || !holdsNights(reservation)) {
    return 'This reservation has been cancelled or deleted.';
  }
  const hasNewDates = checkIn !== reservation.checkIn || checkOut !== reservation.checkOut;
  if (hasNewDates && reservation.calendarFeedId) {
    return 'These dates can only be changed where the guest booked.';
  }
  if (checkIn < MIN_DATE || checkOut > MAX_DATE) {
    return 'The calendar ends here.';
  }
  if (calculateTotalCents({ ...reservation, checkIn, checkOut }) < 0) {
    return 'The discount would be more than the price.';
  }
  return null;
}

/** Returns the reason why `placements` cannot be saved together, or `null`. */
export function findPlacementError(placements, records, formatter) {
  const movedIds = placements.map(({ id }) => id);
  const errorMessages = placements.map((placement) => {
    if (!records.unitsById.has(placement.unitId)) {
      return 'That unit has been deleted.';
    }
    const unitReservations = records.reservationsByUnitId.get(placement.unitId) ?? [];
    const overlapping = findOverlappingReservation(
      unitReservations.filter(({ id }) => !movedIds.includes(id)),
      placement,
    );
    return (
      findRecordError(records.recordsById.reservation.get(placement.id), placement) ??
      (overlapping && describeOverlap(overlapping, formatter))
    );
  });
  return errorMessages.find(Boolean) ?? null;
}

/** Returns the most recently updated reservation whose placement is new in `nextByUnitId`. */
export function findMovedReservation(previousByUnitId, nextByUnitId) {
  const movedReservations = [...nextByUnitId]
    .filter(([unitId, reservations]) => reservations !== previousByUnitId.get(unitId))
    .flatMap(([unitId, reservations]) => {
      const previousById = new Map(previousByUnitId.get(unitId)?.map((item) => [item.id, item]));
      return reservations.filter((item) => !isSamePlacement(item, previousById.get(item.id) ?? {}));
    });
  return movedReservations.sort((first, second) =>
    first.updatedAt < second.updatedAt ? 1 : -1,
  )[0];
}
