/** Derives what is shown and mounted from the scroll offset and the size of the viewport. */
import { DAY_WIDTH, getDateAt, getDateX, getRangeWidth, ROW_HEIGHT } from './geometry.js';
import { fromDayIndex, isDateInRange, toDayIndex } from '../../domain/dates.js';

/** Distance from the left edge of the viewport to the cell of the focus date. */
export const FOCUS_X = 2 * DAY_WIDTH;
/** How far beyond each edge of the viewport views stay mounted. */
export const OVERSCAN = { x: 7 * DAY_WIDTH, y: 2 * ROW_HEIGHT };
export const NO_OVERSCAN = { x: 0, y: 0 };
/** A fast scroll mounts this much more at once, so that most of its frames render nothing. */
const LOOKAHEAD_X = 21 * DAY_WIDTH;

/**
 * Returns the date that determines the month in the toolbar. Near either end of `range` its cell
 * moves towards that end, so that every date can have the focus.
 */
export function getFocusDate(offsetX, viewportWidth, range) {
  const remainingWidth = getRangeWidth(range) - viewportWidth - offsetX;
  const lastCellX = viewportWidth - DAY_WIDTH;
  const focusX = Math.max(Math.min(FOCUS_X, offsetX), lastCellX - remainingWidth);
  return getDateAt(offsetX + focusX + DAY_WIDTH / 2, range);
}

/** Returns the dates of `range` within `overscanX` of the viewport. */
export function getRequiredRange(offsetX, viewportWidth, overscanX, range) {
  const cellX = Math.floor(offsetX / DAY_WIDTH) * DAY_WIDTH;
  return {
    start: getDateAt(cellX - overscanX, range),
    end: getDateAt(cellX + DAY_WIDTH + viewportWidth + overscanX, range),
  };
}

/**
 * Returns `mountedRange` while it covers `requiredRange`. Otherwise returns `requiredRange`, extended
 * by `LOOKAHEAD_X` in `fastDirection`, which is -1, 1, or 0 in a slow scroll.
 */
export function advanceMountedRange({ mountedRange, range }, requiredRange, fastDirection) {
  const { start, end } = requiredRange;
  if (isDateInRange(start, mountedRange) && isDateInRange(end, mountedRange)) {
    return mountedRange;
  }
  const lookaheadX = fastDirection * LOOKAHEAD_X;
  return {
    start: getDateAt(getDateX(start, range) + Math.min(0, lookaheadX), range),
    end: getDateAt(getDateX(end, range) + Math.max(0, lookaheadX), range),
  };
}

/**
 * Returns `{ date, key }` for each date of `mountedRange`. A date that enters the range takes the
 * key of the one that leaves it, so that React reuses its views.
 */
export function listMountedDates(mountedRange) {
  const firstDayIndex = toDayIndex(mountedRange.start);
  const length = toDayIndex(mountedRange.end) - firstDayIndex + 1;
  return Array.from({ length }, (_value, dayOffset) => {
    const dayIndex = firstDayIndex + dayOffset;
    return { date: fromDayIndex(dayIndex), key: dayIndex % length };
  });
}

export function getMountedRows(offsetY, viewportHeight, overscanY) {
  const firstIndex = Math.floor((offsetY - overscanY) / ROW_HEIGHT);
  return {
    firstIndex: Math.max(0, firstIndex),
    lastIndex: firstIndex + Math.ceil((viewportHeight + 2 * overscanY) / ROW_HEIGHT),
  };
}
