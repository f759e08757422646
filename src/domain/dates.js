/**
 * Calendar arithmetic. A `date` is a `YYYY-MM-DD` string, a `month` is a `YYYY-MM` string, a
 * `dayIndex` counts days since 1970-01-01, and a `range` is `{ start, end }` with both ends
 * included. Dates compare correctly with `<` and `===`.
 *
 * Day arithmetic runs in UTC, which has no daylight-saving changes, and without date-fns, because
 * it is called once per reservation and Hermes has no JIT.
 */
import { addMonths as addMonthsToLocalDate } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';

import { MAX_DATE, MIN_DATE } from './limits.js';

export const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
const EPOCH_WEEKDAY = 4;

function padNumber(value) {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Returns the numeric parts of `date`; `monthIndex` is 0 for January. */
export function splitDate(date) {
  return {
    year: Number(date.slice(0, 4)),
    monthIndex: Number(date.slice(5, 7)) - 1,
    day: Number(date.slice(8, 10)),
  };
}

export function toDayIndex(date) {
  const { year, monthIndex, day } = splitDate(date);
  return Date.UTC(year, monthIndex, day) / MILLISECONDS_PER_DAY;
}

export function fromDayIndex(dayIndex) {
  const instant = new Date(dayIndex * MILLISECONDS_PER_DAY);
  const monthNumber = instant.getUTCMonth() + 1;
  return `${instant.getUTCFullYear()}-${padNumber(monthNumber)}-${padNumber(instant.getUTCDate())}`;
}

/** Returns the `Date` at `hour` o'clock on `date` in the device's time zone. */
export function toLocalInstant(date, hour = 12) {
  const { year, monthIndex, day } = splitDate(date);
  return new Date(year, monthIndex, day, hour);
}

/** Returns the date on which `instant` falls in the device's time zone. */
export function fromLocalInstant(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function addDays(date, dayCount) {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 or 29 February. */
export function addMonths(date, monthCount) {
  return fromLocalInstant(addMonthsToLocalDate(toLocalInstant(date), monthCount));
}

export function countNights(checkIn, checkOut) {
  return toDayIndex(checkOut) - toDayIndex(checkIn);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return (((toDayIndex(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function buildMonth(year, monthIndex) {
  return `${year}-${padNumber(monthIndex + 1)}`;
}

export function getFirstDate(month) {
  return `${month}-01`;
}

export function shiftMonth(month, monthCount) {
  return getMonth(addMonths(getFirstDate(month), monthCount));
}

/** Returns the month nearest to `month` that lies between `MIN_DATE` and `MAX_DATE`. */
export function clampMonth(month) {
  if (month < getMonth(MIN_DATE)) {
    return getMonth(MIN_DATE);
  }
  return month > getMonth(MAX_DATE) ? getMonth(MAX_DATE) : month;
}

export function countDaysInMonth(month) {
  return getDaysInMonth(toLocalInstant(getFirstDate(month)));
}

export function getMonthRange(month) {
  return { start: getFirstDate(month), end: `${month}-${countDaysInMonth(month)}` };
}

export function getYearRange(year) {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function isDateInRange(date, range) {
  return date >= range.start && date <= range.end;
}

/** Counts the days of the first week that precede `month`. `firstWeekday` is 0 for Sunday. */
export function countLeadingDays(month, firstWeekday) {
  return (getWeekday(getFirstDate(month)) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/**
 * Returns the weeks of `month` as arrays of 7 dates, with `null` for days outside the month.
 * `firstWeekday` is 0 for Sunday.
 */
export function listMonthWeeks(month, firstWeekday) {
  const firstDate = getFirstDate(month);
  const dayCount = countDaysInMonth(month);
  const leadingCount = countLeadingDays(month, firstWeekday);
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, columnIndex) => {
      const dayOffset = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCount;
      return dayOffset >= 0 && dayOffset < dayCount ? addDays(firstDate, dayOffset) : null;
    }),
  );
}
