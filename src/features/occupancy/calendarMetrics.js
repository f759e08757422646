import { DAYS_PER_WEEK } from '../../domain/dates.js';

export const WEEK_HEIGHT = 34;
export const SEGMENT_HEIGHT = 28;

/** Returns the absolute position of `columnCount` adjacent cells of a month grid. */
export function getCellFrame(weekIndex, columnIndex, columnCount = 1) {
  return {
    position: 'absolute',
    top: weekIndex * WEEK_HEIGHT,
    left: `${(100 * columnIndex) / DAYS_PER_WEEK}%`,
    width: `${(100 * columnCount) / DAYS_PER_WEEK}%`,
    height: WEEK_HEIGHT,
  };
}
