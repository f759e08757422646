import { countLeadingDays, DAYS_PER_WEEK, getMonthRange, toDayIndex } from './dates.js';
import { listReservationsInRange } from './overlap.js';

/**
 * Lays the nights of `unitReservations` (ascending `checkIn`) out on the grid of `listMonthWeeks`,
 * as one segment for each reservation and week. `hasFirstNight` and `hasLastNight` are false where
 * the reservation continues in another week or month.
 */
export function listOccupancySegments(unitReservations, month, firstWeekday) {
  const range = getMonthRange(month);
  const monthStartIndex = toDayIndex(range.start);
  const monthEndIndex = toDayIndex(range.end) + 1;
  const leadingCount = countLeadingDays(month, firstWeekday);
  const segments = [];

  for (const reservation of listReservationsInRange(unitReservations, range)) {
    const checkInIndex = toDayIndex(reservation.checkIn);
    const checkOutIndex = checkInIndex + reservation.nights;
    const endIndex = Math.min(checkOutIndex, monthEndIndex);
    let dayIndex = Math.max(checkInIndex, monthStartIndex);
    while (dayIndex < endIndex) {
      const cellIndex = leadingCount + dayIndex - monthStartIndex;
      const columnIndex = cellIndex % DAYS_PER_WEEK;
      const nightCount = Math.min(endIndex - dayIndex, DAYS_PER_WEEK - columnIndex);
      segments.push({
        reservation,
        weekIndex: Math.floor(cellIndex / DAYS_PER_WEEK),
        columnIndex,
        nightCount,
        hasFirstNight: dayIndex === checkInIndex,
        hasLastNight: dayIndex + nightCount === checkOutIndex,
      });
      dayIndex += nightCount;
    }
  }
  return segments;
}
