import { addDays } from './dates.js';
import { findOverlappingReservation } from './overlap.js';

/** Shifts of the requested dates, in the order in which they are offered. */
const NEARBY_DAY_OFFSETS = [-1, 1, -2, 2, -3, 3];

function isUnitFree(unit, { reservationsByUnitId, checkIn, checkOut, id, guestCount = 0 }) {
  const unitReservations = reservationsByUnitId.get(unit.id) ?? [];
  return (
    (unit.maxGuestCount === null || unit.maxGuestCount >= guestCount) &&
    !findOverlappingReservation(unitReservations, { id, checkIn, checkOut })
  );
}

/**
 * Returns the `units` that sleep `guestCount` and are free from `checkIn` to `checkOut`, ignoring
 * the reservation with the given `id`.
 */
export function listFreeUnits({ units, ...query }) {
  return units.filter((unit) => isUnitFree(unit, query));
}

/**
 * Returns `{ unit, checkIn, checkOut, dayOffset }` for each unit that is taken on the dates of
 * `query` but free for as many nights up to 3 days earlier or later, and not before `today`.
 */
export function listNearbyOffers({ units, today, ...query }) {
  const candidates = NEARBY_DAY_OFFSETS.map((dayOffset) => ({
    dayOffset,
    checkIn: addDays(query.checkIn, dayOffset),
    checkOut: addDays(query.checkOut, dayOffset),
  })).filter(({ checkIn }) => checkIn >= today);

  return units
    .filter((unit) => !isUnitFree(unit, query))
    .flatMap((unit) => {
      const dates = candidates.find((candidate) => isUnitFree(unit, { ...query, ...candidate }));
      return dates ? [{ unit, ...dates }] : [];
    })
    .sort((first, second) => Math.abs(first.dayOffset) - Math.abs(second.dayOffset));
}
