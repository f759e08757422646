/**
 * Decides what a touch on the grid means. A `point` is `{ x, y }` on the grid, and `grid` is
 * `{ range, units, reservationsByUnitId }`.
 */
import { DAY_WIDTH, getCellsFrame, getDateAt, getRowIndexAt, ROW_HEIGHT } from './geometry.js';
import { createLaneLookup } from './lanes.js';
import { addDays } from '../../domain/dates.js';
import { MAX_NIGHT_COUNT } from '../../domain/limits.js';
import { findOverlappingReservation, listReservationsInRange } from '../../domain/overlap.js';

const MAX_RESIZE_HANDLE_WIDTH = 24;
/** A drag that began on the end of a bar becomes a move beyond this vertical distance. */
const MAX_RESIZE_DRIFT = 0.75 * ROW_HEIGHT;

function clampDate(date, minDate, maxDate) {
  if (date < minDate) {
    return minDate;
  }
  return date > maxDate ? maxDate : date;
}

/** Returns `{ rowIndex, unitId, unitReservations, date, reservation }` for the nearest cell. */
function getCellAt(point, { range, units, reservationsByUnitId }) {
  const rowIndex = getRowIndexAt(point.y, units.length);
  const unitId = units[rowIndex].id;
  const unitReservations = reservationsByUnitId.get(unitId) ?? [];
  const date = getDateAt(point.x, range);
  const candidates = listReservationsInRange(unitReservations, { start: date, end: date });
  const getLane = createLaneLookup(candidates.length > 1 ? unitReservations : []);
  const rowFraction = point.y / ROW_HEIGHT - rowIndex;
  const reservation = candidates.find((candidate) => {
    const { laneIndex, laneCount } = getLane(candidate);
    return Math.floor(rowFraction * laneCount) === laneIndex;
  });
  return { rowIndex, unitId, unitReservations, date, reservation: reservation ?? candidates[0] };
}

function findResizedField(reservation, x, range) {
  const { left, width } = getCellsFrame(reservation, range);
  const handleWidth = Math.min(MAX_RESIZE_HANDLE_WIDTH, width / 4);
  if (x < left + handleWidth) {
    return 'checkIn';
  }
  return x >= left + width - handleWidth ? 'checkOut' : null;
}

/** Returns the cell at `point` with the `resizedField` of its bar, or `null` below the last row. */
export function findDragOrigin(point, grid) {
  if (point.y >= grid.units.length * ROW_HEIGHT) {
    return null;
  }
  const { unitReservations, ...cell } = getCellAt(point, grid);
  const isResizable = cell.reservation && !cell.reservation.calendarFeedId;
  const resizedField = isResizable ? findResizedField(cell.reservation, point.x, grid.range) : null;
  return { ...cell, point, resizedField };
}

function planSelection({ rowIndex, unitId, date }, point, { range, reservationsByUnitId }) {
  const freeRange = {
    start: addDays(date, 1 - MAX_NIGHT_COUNT),
    end: addDays(date, MAX_NIGHT_COUNT - 1),
  };
  const neighbours = listReservationsInRange(reservationsByUnitId.get(unitId) ?? [], freeRange);
  for (const { checkIn, checkOut } of neighbours) {
    if (checkOut <= date && checkOut > freeRange.start) {
      freeRange.start = checkOut;
    } else if (checkIn > date && checkIn <= freeRange.end) {
      freeRange.end = addDays(checkIn, -1);
    }
  }
  const targetDate = clampDate(getDateAt(point.x, range), freeRange.start, freeRange.end);
  const [checkIn, lastNight] = [date, targetDate].sort();
  return { type: 'select', rowIndex, unitId, checkIn, checkOut: addDays(lastNight, 1) };
}

function planResize({ rowIndex, unitId, reservation, resizedField }, dayOffset) {
  const { checkIn, checkOut } = reservation;
  const [minDate, maxDate] =
    resizedField === 'checkIn'
      ? [addDays(checkOut, -MAX_NIGHT_COUNT), addDays(checkOut, -1)]
      : [addDays(checkIn, 1), addDays(checkIn, MAX_NIGHT_COUNT)];
  const date = clampDate(addDays(reservation[resizedField], dayOffset), minDate, maxDate);
  return { type: 'resize', reservation, rowIndex, unitId, checkIn, checkOut, [resizedField]: date };
}

/**
 * Plans to put `reservation` in the unit of `cell`, `dayOffset` days later. It is a swap if nights
 * in another unit are taken and either `cell` holds a reservation or the dates are unchanged.
 */
export function planMove(reservation, cell, dayOffset) {
  const { id, checkIn, checkOut } = reservation;
  const target = { reservation, rowIndex: cell.rowIndex, unitId: cell.unitId };
  const dates = { checkIn: addDays(checkIn, dayOffset), checkOut: addDays(checkOut, dayOffset) };
  const overlapping = findOverlappingReservation(cell.unitReservations, { id, ...dates });
  const otherReservation = cell.reservation ?? (dayOffset === 0 ? overlapping : undefined);
  if (overlapping && otherReservation && cell.unitId !== reservation.unitId) {
    return { type: 'swap', ...target, checkIn, checkOut, otherReservation };
  }
  return { type: 'move', ...target, ...dates };
}

/**
 * Returns `{ type, rowIndex, unitId, checkIn, checkOut }` for a drag from `origin` to `point`.
 * `type` is `select`, or else `resize`, `move` or `swap` with the dragged `reservation`.
 */
export function planDrag(origin, point, grid) {
  const { reservation, resizedField } = origin;
  if (!reservation) {
    return planSelection(origin, point, grid);
  }
  const dayOffset = Math.round((point.x - origin.point.x) / DAY_WIDTH);
  if (resizedField && Math.abs(point.y - origin.point.y) < MAX_RESIZE_DRIFT) {
    return planResize(origin, dayOffset);
  }
  const cell = getCellAt(point, grid);
  const hasFixedDates = reservation.calendarFeedId && cell.unitId !== reservation.unitId;
  return planMove(reservation, cell, hasFixedDates ? 0 : dayOffset);
}
