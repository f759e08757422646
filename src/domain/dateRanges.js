/** The ranges of the date filters. A `null` range means all dates. */
import {
  addDays,
  countNights,
  getMonth,
  getMonthRange,
  getYearRange,
  shiftMonth,
  splitDate,
} from './dates.js';
import { MAX_DATE, MIN_DATE } from './limits.js';

const ALL_DATES_LABEL = 'All dates';

export function isSameRange(firstRange, secondRange) {
  return firstRange?.start === secondRange?.start && firstRange?.end === secondRange?.end;
}

/** Returns the `{ label, range }` of each preset, by name. */
export function getRangePresets(today) {
  const month = getMonth(today);
  const { year } = splitDate(today);
  return {
    allDates: { label: ALL_DATES_LABEL, range: null },
    thisMonth: { label: 'This month', range: getMonthRange(month) },
    lastMonth: { label: 'Last month', range: getMonthRange(shiftMonth(month, -1)) },
    nextMonth: { label: 'Next month', range: getMonthRange(shiftMonth(month, 1)) },
    thisYear: { label: 'This year', range: getYearRange(year) },
    lastYear: { label: 'Last year', range: getYearRange(year - 1) },
  };
}

/** Returns "month" or "year" when `range` is exactly one, and "period" otherwise. */
export function getRangeKind(range) {
  if (isSameRange(range, getMonthRange(getMonth(range.start)))) {
    return 'month';
  }
  return isSameRange(range, getYearRange(splitDate(range.start).year)) ? 'year' : 'period';
}

function getAdjacentRange(range, direction) {
  switch (getRangeKind(range)) {
    case 'month':
      return getMonthRange(shiftMonth(getMonth(range.start), direction));
    case 'year':
      return getYearRange(splitDate(range.start).year + direction);
    default: {
      const dayCount = direction * (countNights(range.start, range.end) + 1);
      return { start: addDays(range.start, dayCount), end: addDays(range.end, dayCount) };
    }
  }
}

/**
 * Returns the previous (`direction` -1) or next (1) range of the same kind and length, or `range`
 * itself when that one would pass `MIN_DATE` or `MAX_DATE`.
 */
export function shiftRange(range, direction) {
  const adjacentRange = getAdjacentRange(range, direction);
  return adjacentRange.start < MIN_DATE || adjacentRange.end > MAX_DATE ? range : adjacentRange;
}

/** Returns "All dates", "June 2031", "2031" or "7 – 11 Jun". */
export function describeRange(range, { formatDateRange, formatMonth }) {
  if (!range) {
    return ALL_DATES_LABEL;
  }
  switch (getRangeKind(range)) {
    case 'month':
      return formatMonth(getMonth(range.start));
    case 'year':
      return String(splitDate(range.start).year);
    default:
      return formatDateRange(range.start, range.end);
  }
}
