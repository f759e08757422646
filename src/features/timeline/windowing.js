/** Derives what is shown and mounted from the scroll offset and the size of the viewport. */
import { DAY_WIDTH, getDateAt, getRangeWidth, ROW_HEIGHT } from './geometry.js';

/** Distance from the left edge of the viewport to the cell of the focus date. */
export const FOCUS_X = 2 * DAY_WIDTH;
/** How far beyond each edge of the viewport views stay mounted. */
export const OVERSCAN = { x: 7 * DAY_WIDTH, y: 3 * ROW_HEIGHT };
export const NO_OVERSCAN = { x: 0, y: 0 };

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

/** Advances one date at a time, which keeps each render during a scroll short. */
export function getMountedRange(offsetX, viewportWidth, overscanX, range) {
  const cellX = Math.floor(offsetX / DAY_WIDTH) * DAY_WIDTH;
  return {
    start: getDateAt(cellX - overscanX, range),
    end: getDateAt(cellX + DAY_WIDTH + viewportWidth + overscanX, range),
  };
}

export function getMountedRows(offsetY, viewportHeight, overscanY) {
  const firstIndex = Math.floor((offsetY - overscanY) / ROW_HEIGHT);
  return {
    firstIndex: Math.max(0, firstIndex),
    lastIndex: firstIndex + Math.ceil((viewportHeight + 2 * overscanY) / ROW_HEIGHT),
  };
}
