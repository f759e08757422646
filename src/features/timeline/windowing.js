/** Derives what is shown and mounted from the scroll offset and the size of the viewport. */
import { DAY_WIDTH, getDateAt, getRangeWidth, ROW_HEIGHT } from './geometry.js';

/** Distance from the left edge of the viewport to the cell of the focus date. */
export const FOCUS_X = 2 * DAY_WIDTH;
/** How far beyond each edge of the viewport views stay mounted, and in what steps dates mount. */
export const OVERSCAN = { x: 7 * DAY_WIDTH, y: 2 * ROW_HEIGHT, tileWidth: 21 * DAY_WIDTH };
export const NO_OVERSCAN = { x: 0, y: 0, tileWidth: DAY_WIDTH };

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

/** Advances a tile at a time, so that most frames of a scroll render nothing. */
export function getMountedRange(offsetX, viewportWidth, { x: overscanX, tileWidth }, range) {
  const tileX = Math.floor(offsetX / tileWidth) * tileWidth;
  return {
    start: getDateAt(tileX - overscanX, range),
    end: getDateAt(tileX + tileWidth + viewportWidth + overscanX, range),
  };
}

export function getMountedRows(offsetY, viewportHeight, overscanY) {
  const firstIndex = Math.floor((offsetY - overscanY) / ROW_HEIGHT);
  return {
    firstIndex: Math.max(0, firstIndex),
    lastIndex: firstIndex + Math.ceil((viewportHeight + 2 * overscanY) / ROW_HEIGHT),
  };
}
