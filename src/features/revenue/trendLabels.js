import { SHORT_MONTH_NAMES } from '../../domain/dateFormatter.js';
import { getFirstDate, splitDate } from '../../domain/dates.js';

export function getShortMonthName(month) {
  return SHORT_MONTH_NAMES[splitDate(getFirstDate(month)).monthIndex];
}

/** Returns "2031" for a calendar year, and "Jul 2030 – Jun 2031" for other twelve months. */
export function describeTrendRange(range) {
  const [start, end] = [range.start, range.end].map(splitDate);
  const formatEndpoint = ({ year, monthIndex }) => `${SHORT_MONTH_NAMES[monthIndex]} ${year}`;
  return start.year === end.year
    ? String(end.year)
    : `${formatEndpoint(start)} – ${formatEndpoint(end)}`;
}
