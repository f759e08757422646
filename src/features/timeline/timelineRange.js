import {
  addMonths,
  clampMonth,
  getMonth,
  getMonthRange,
  getYearRange,
  shiftMonth,
  splitDate,
} from '../../domain/dates.js';

const MONTH_COUNTS_BY_PERIOD = { pm3: 3, pm6: 6 };

/** `period` is the `timelinePeriod` setting. */
export function getPeriodRange(period, today) {
  if (period === 'thisYear') {
    return getYearRange(splitDate(today).year);
  }
  const monthCount = MONTH_COUNTS_BY_PERIOD[period];
  return { start: addMonths(today, -monthCount), end: addMonths(today, monthCount) };
}

function getAdjacentMonthRange(date, direction) {
  return getMonthRange(clampMonth(shiftMonth(getMonth(date), direction)));
}

/** Returns `range` itself if it includes `date`, or else extended to the month beyond `date`. */
export function widenRange(range, date) {
  if (date < range.start) {
    return { ...range, start: getAdjacentMonthRange(date, -1).start };
  }
  return date > range.end ? { ...range, end: getAdjacentMonthRange(date, 1).end } : range;
}
