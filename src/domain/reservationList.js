import { addDays, getMonth } from './dates.js';
import { MAX_NIGHT_COUNT } from './limits.js';
import { findCheckInIndex, listCheckInsInRange } from './overlap.js';

/** Returns those of `sortedReservations` that count in the totals of `range` (`null`: all). */
export function listCountedReservations(sortedReservations, range) {
  return range ? listCheckInsInRange(sortedReservations, range) : sortedReservations;
}

/**
 * Returns the index at which a list of `sortedReservations` opens: the first check-in from `today`
 * on, preceded by the adjacent reservations that have not ended. If all are past, it is the last.
 */
export function findTodayIndex(sortedReservations, today) {
  let index = findCheckInIndex(sortedReservations, today);
  while (index > 0 && sortedReservations[index - 1].checkOut >= today) {
    index -= 1;
  }
  return Math.min(index, sortedReservations.length - 1);
}

/** Puts current and upcoming reservations first, and then past ones, latest first. */
export function orderSearchResults(sortedReservations, today) {
  // Every reservation before `recentIndex` has ended, so most of a long history needs no check.
  const recentIndex = findCheckInIndex(sortedReservations, addDays(today, -MAX_NIGHT_COUNT));
  const recentReservations = sortedReservations.slice(recentIndex);
  const pastReservations = sortedReservations
    .slice(0, recentIndex)
    .concat(recentReservations.filter(({ checkOut }) => checkOut < today));
  return recentReservations
    .filter(({ checkOut }) => checkOut >= today)
    .concat(pastReservations.reverse());
}

/** Returns the heading under which `reservation` is listed while the filter is `range`. */
export function getSectionTitle(reservation, range, { formatMonth }) {
  return range && reservation.checkIn < range.start
    ? 'Arrived earlier · not in totals'
    : formatMonth(getMonth(reservation.checkIn));
}
