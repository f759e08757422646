import { getFirstDate, getMonth, getWeekday, splitDate } from './dates.js';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const SHORT_MONTH_NAMES = MONTH_NAMES.map((name) => name.slice(0, 3));
export const SHORT_WEEKDAY_NAMES = WEEKDAY_NAMES.map((name) => name.slice(0, 3));

function isDayBeforeMonth(languageTag) {
  const options = { day: 'numeric', month: 'numeric', numberingSystem: 'latn' };
  const text = new Intl.DateTimeFormat(languageTag, options).format(new Date(2031, 10, 22));
  return text.indexOf('22') <= text.indexOf('11');
}

/**
 * Formats dates with English names, in the day and month order of `languageTag`. The year is
 * omitted when it equals `currentYear`; pass `null` to always include it.
 */
export function createDateFormatter({ languageTag, currentYear }) {
  const isDayFirst = isDayBeforeMonth(languageTag);

  function joinDayAndMonth(dayText, monthName) {
    return isDayFirst ? `${dayText} ${monthName}` : `${monthName} ${dayText}`;
  }

  function appendYear(text, year) {
    return isDayFirst ? `${text} ${year}` : `${text}, ${year}`;
  }

  function appendYearUnlessCurrent(text, year) {
    return year === currentYear ? text : appendYear(text, year);
  }

  function formatSingleDate(date, monthNames) {
    const { year, monthIndex, day } = splitDate(date);
    return appendYearUnlessCurrent(joinDayAndMonth(day, monthNames[monthIndex]), year);
  }

  function formatDatePair(startDate, endDate, monthNames, separator) {
    if (startDate === endDate) {
      return formatSingleDate(startDate, monthNames);
    }
    const start = splitDate(startDate);
    const end = splitDate(endDate);
    if (getMonth(startDate) === getMonth(endDate)) {
      const days = `${start.day} ${separator} ${end.day}`;
      return appendYearUnlessCurrent(joinDayAndMonth(days, monthNames[end.monthIndex]), end.year);
    }
    const startText = joinDayAndMonth(start.day, monthNames[start.monthIndex]);
    const endText = joinDayAndMonth(end.day, monthNames[end.monthIndex]);
    return start.year === end.year
      ? appendYearUnlessCurrent(`${startText} ${separator} ${endText}`, end.year)
      : `${appendYear(startText, start.year)} ${separator} ${appendYear(endText, end.year)}`;
  }

  return {
    /** `7 Jun` */
    formatDate: (date) => formatSingleDate(date, SHORT_MONTH_NAMES),
    /** `Mon 7 Jun` */
    formatDateWithWeekday: (date) =>
      `${SHORT_WEEKDAY_NAMES[getWeekday(date)]} ${formatSingleDate(date, SHORT_MONTH_NAMES)}`,
    /** `Monday, 7 June` */
    formatLongDate: (date) =>
      `${WEEKDAY_NAMES[getWeekday(date)]}, ${formatSingleDate(date, MONTH_NAMES)}`,
    /** `7 – 11 Jun` */
    formatDateRange: (start, end) => formatDatePair(start, end, SHORT_MONTH_NAMES, '–'),
    /** `7 to 11 June` */
    formatLongDateRange: (start, end) => formatDatePair(start, end, MONTH_NAMES, 'to'),
    /** `June 2031` */
    formatMonth(month) {
      const { year, monthIndex } = splitDate(getFirstDate(month));
      return `${MONTH_NAMES[monthIndex]} ${year}`;
    },
  };
}
