import { countDaysInMonth, getMonthRange, toDayIndex } from './dates.js';
import { listReservationsInRange } from './overlap.js';
import { expectsGuest, holdsNights } from './reservations.js';

/** Counts the nights of `range` that `sortedReservations` cover; a shared night counts once. */
function countCoveredNights(sortedReservations, range) {
  const rangeEndIndex = toDayIndex(range.end) + 1;
  let firstUncountedIndex = toDayIndex(range.start);
  let nightCount = 0;
  for (const reservation of sortedReservations) {
    const checkInIndex = toDayIndex(reservation.checkIn);
    const startIndex = Math.max(checkInIndex, firstUncountedIndex);
    const endIndex = Math.min(checkInIndex + reservation.nights, rangeEndIndex);
    if (endIndex > startIndex) {
      nightCount += endIndex - startIndex;
      firstUncountedIndex = endIndex;
    }
  }
  return nightCount;
}

/** `unitReservations` are one unit's, in ascending `checkIn` order. */
export function calculateOccupancy(unitReservations, month) {
  const range = getMonthRange(month);
  const reservations = listReservationsInRange(unitReservations, range).filter(holdsNights);
  const totalNightCount = countDaysInMonth(month);
  const heldNightCount = countCoveredNights(reservations, range);
  const occupiedNightCount = countCoveredNights(reservations.filter(expectsGuest), range);
  return {
    totalNightCount,
    occupiedNightCount,
    blockedNightCount: heldNightCount - occupiedNightCount,
    vacantNightCount: totalNightCount - heldNightCount,
  };
}

export function sumOccupancies(occupancies) {
  const sumField = (field) => occupancies.reduce((sum, occupancy) => sum + occupancy[field], 0);
  return {
    totalNightCount: sumField('totalNightCount'),
    occupiedNightCount: sumField('occupiedNightCount'),
    blockedNightCount: sumField('blockedNightCount'),
    vacantNightCount: sumField('vacantNightCount'),
  };
}

/** Returns a ratio from 0 to 1, or `null` when there are no nights (no units). */
export function calculateOccupancyRate({ occupiedNightCount, totalNightCount }) {
  return totalNightCount === 0 ? null : occupiedNightCount / totalNightCount;
}
