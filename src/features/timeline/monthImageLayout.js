import { getRangeWidth, HEADER_HEIGHT, ROW_HEIGHT } from './geometry.js';
import { getMonthRange } from '../../domain/dates.js';

export const IMAGE_TITLE_HEIGHT = 72;
export const IMAGE_UNIT_COLUMN_WIDTH = 200;

const MAX_UNITS_PER_IMAGE = 50;
const MAX_PIXELS_PER_POINT = 2;
/** The largest texture that every supported phone can draw. */
const MAX_IMAGE_SIDE_PIXELS = 4096;

/** Splits `units` into the fewest pages of equal size that stay legible. */
export function paginateUnits(units) {
  const pageCount = Math.ceil(units.length / MAX_UNITS_PER_IMAGE);
  const pageSize = Math.ceil(units.length / pageCount);
  return Array.from({ length: pageCount }, (_value, pageIndex) =>
    units.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  );
}

/** Returns the `size` of an image's layout in points, and the `pixelSize` of its bitmap. */
export function getMonthImageLayout(month, unitCount) {
  const width = IMAGE_UNIT_COLUMN_WIDTH + getRangeWidth(getMonthRange(month));
  const height = IMAGE_TITLE_HEIGHT + HEADER_HEIGHT + unitCount * ROW_HEIGHT;
  const scale = Math.min(MAX_PIXELS_PER_POINT, MAX_IMAGE_SIDE_PIXELS / height);
  return {
    size: { width, height },
    pixelSize: { width: Math.round(width * scale), height: Math.round(height * scale) },
  };
}
