import { findLowerBound } from './binarySearch.js';
import { addDays } from './dates.js';
import { MAX_NIGHT_COUNT } from './limits.js';
import { getReservationTitle, hasNightInRange, holdsNights } from './reservations.js';

/** Returns the index of the first of `sortedReservations` whose `checkIn` is `date` or later. */
export function findCheckInIndex(sortedReservations, date) {
  return findLowerBound(sortedReservations, ({ checkIn }) => checkIn < date);
}

/** Returns those of `sortedReservations` (ascending `checkIn`) that check in inside `range`. */
export function listCheckInsInRange(sortedReservations, range) {
  return sortedReservations.slice(
    findCheckInIndex(sortedReservations, range.start),
    findCheckInIndex(sortedReservations, addDays(range.end, 1)),
  );
}

/** Returns those of `sortedReservations` (ascending `checkIn`) with a night inside `range`. */
export function listReservationsInRange(sortedReservations, range) {
  const checkInRange = { start: addDays(range.start, -MAX_NIGHT_COUNT), end: range.end };
  return listCheckInsInRange(sortedReservations, checkInRange).filter((reservation) =>
    hasNightInRange(reservation, range),
  );
}

/**
 * Returns the first of `unitReservations` (one unit's, ascending `checkIn`) that holds a night
 * between `checkIn` and `checkOut`, ignoring the reservation with the given `id`.
 */
export function findOverlappingReservation(unitReservations, { id, checkIn, checkOut }) {
  const nightRange = { start: checkIn, end: addDays(checkOut, -1) };
  return listReservationsInRange(unitReservations, nightRange).find(
    (reservation) => reservation.id !== id && holdsNights(reservation),
  );
}

export function describeOverlap(overlappingReservation, formatter) {
  const { checkIn, checkOut } = overlappingReservation;
  const dates = formatter.formatDateRange(checkIn, checkOut);
  return `Overlaps with ${getReservationTitle(overlappingReservation)} (${dates}).`;
}
