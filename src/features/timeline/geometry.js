/**
 * Positions on the grid, in points. The origin is the top left corner of the first unit's cell for
 * the first date of `range`. A `frame` is `{ left, top, width, height }`.
 */
import { addDays, countNights } from '../../domain/dates.js';

export const DAY_WIDTH = 40;
export const ROW_HEIGHT = 60;
export const BAR_HEIGHT = 38;
export const HEADER_HEIGHT = 52;
/** Rows have a fixed height, so their text grows less than other text. */
export const GRID_MAX_FONT_SCALE = 1.3;
export const SINGLE_LANE = { laneIndex: 0, laneCount: 1 };

const BAR_MARGIN = 2;

export function clamp(value, min, max) {
  return Math.max(min, Math.min(value, max));
}

export function getDateX(date, range) {
  return countNights(range.start, date) * DAY_WIDTH;
}

export function getRangeWidth(range) {
  return getDateX(range.end, range) + DAY_WIDTH;
}

/** Returns the date of the cell at `x`, or the nearest date of `range`. */
export function getDateAt(x, range) {
  return addDays(range.start, Math.floor(clamp(x, 0, getDateX(range.end, range)) / DAY_WIDTH));
}

/** Returns the index of the row at `y`, or of the nearest row. */
export function getRowIndexAt(y, rowCount) {
  return clamp(Math.floor(y / ROW_HEIGHT), 0, rowCount - 1);
}

/** Returns the frame, within a row, of the nights from `checkIn` to `checkOut` in `lane`. */
export function getCellsFrame({ checkIn, checkOut }, range, lane = SINGLE_LANE) {
  const height = ROW_HEIGHT / lane.laneCount;
  return {
    left: getDateX(checkIn, range),
    top: lane.laneIndex * height,
    width: countNights(checkIn, checkOut) * DAY_WIDTH,
    height,
  };
}

/** Returns the frame of a bar within the frame of its cells. */
export function getBarFrame(cellsFrame) {
  const height = Math.min(BAR_HEIGHT, cellsFrame.height - 2 * BAR_MARGIN);
  return {
    left: BAR_MARGIN,
    top: (cellsFrame.height - height) / 2,
    width: cellsFrame.width - 2 * BAR_MARGIN,
    height,
  };
}

/** A negative `inset` enlarges the frame. */
export function insetFrame({ left, top, width, height }, inset) {
  return {
    left: left + inset,
    top: top + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  };
}
