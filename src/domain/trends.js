import { countNights, getFirstDate, getMonthRange, shiftMonth, toDayIndex } from './dates.js';
import { listCheckInsInRange, listReservationsInRange } from './overlap.js';
import { isPriceMissing } from './reservations.js';
import { summarizeRevenue } from './revenue.js';
import { listRevenueBySource } from './revenueBreakdown.js';

export const TREND_MONTH_COUNT = 12;

function divideCents(cents, nightCount) {
  return nightCount > 0 ? Math.round(cents / nightCount) : null;
}

function countNightsInRange({ checkIn, checkOut }, range) {
  const startIndex = Math.max(toDayIndex(checkIn), toDayIndex(range.start));
  const endIndex = Math.min(toDayIndex(checkOut), toDayIndex(range.end) + 1);
  return endIndex - startIndex;
}

/** Counts the nights of `unitCount` units in `range`, except blocked and unpriced ones. */
function countAvailableNights(sortedReservations, unitCount, range) {
  const excludedNightCount = listReservationsInRange(sortedReservations, range)
    .filter((reservation) => reservation.status === 'blocked' || isPriceMissing(reservation))
    .reduce((sum, reservation) => sum + countNightsInRange(reservation, range), 0);
  return unitCount * (countNights(range.start, range.end) + 1) - excludedNightCount;
}

/**
 * Returns the figures of the `TREND_MONTH_COUNT` months that end with `lastMonth`. Reservations
 * without a price are excluded from both averages, and an average of no nights is `null`.
 */
export function calculateTrend(sortedReservations, unitCount, lastMonth) {
  const months = Array.from({ length: TREND_MONTH_COUNT }, (_month, index) =>
    shiftMonth(lastMonth, index + 1 - TREND_MONTH_COUNT),
  );
  const range = { start: getFirstDate(months[0]), end: getMonthRange(lastMonth).end };
  const checkIns = listCheckInsInRange(sortedReservations, range);
  const { revenueCents, reservationCount, nightCount } = summarizeRevenue(checkIns);
  const unpriced = summarizeRevenue(checkIns.filter(isPriceMissing));
  const availableNightCount = countAvailableNights(sortedReservations, unitCount, range);

  return {
    range,
    revenueCents,
    reservationCount,
    nightCount,
    unpricedReservationCount: unpriced.reservationCount,
    averageNightlyRateCents: divideCents(revenueCents, nightCount - unpriced.nightCount),
    revenuePerAvailableNightCents: divideCents(revenueCents, availableNightCount),
    revenueBySource: listRevenueBySource(checkIns),
    revenueByMonth: months.map((month) => ({
      month,
      ...summarizeRevenue(listCheckInsInRange(checkIns, getMonthRange(month))),
    })),
  };
}

/** Returns 0.25 for a rise of 25%, or `null` when there is nothing to compare. */
export function calculateChangeRatio(value, previousValue) {
  return value === null || !previousValue ? null : (value - previousValue) / previousValue;
}
