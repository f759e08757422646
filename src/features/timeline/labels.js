import { countNights } from '../../domain/dates.js';
import { calculateOccupancyRate } from '../../domain/occupancy.js';
import { getReservationTitle, STATUS_LABELS } from '../../domain/reservations.js';

export function describeNightCount({ checkIn, checkOut }, formatter) {
  return formatter.formatCount(countNights(checkIn, checkOut), 'night');
}

/** `Marta Silva, Garden Villa, 7 to 11 June, 4 nights`, followed by any unusual state. */
export function describeBar({ reservation, unitName, hasConflict }, formatter) {
  const title = getReservationTitle(reservation);
  const statusLabel = STATUS_LABELS[reservation.status];
  return [
    title,
    unitName,
    formatter.formatLongDateRange(reservation.checkIn, reservation.checkOut),
    describeNightCount(reservation, formatter),
    reservation.status !== 'confirmed' && title !== statusLabel && statusLabel.toLowerCase(),
    hasConflict && 'double booked',
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the first letters of the first two words of `title`, which fit a one-night bar. */
export function getInitials(title) {
  const words = title.trim().split(/\s+/, 2);
  return words.map((word) => [...word][0]).join('');
}

/** Returns the text of each occupancy indicator that is switched on in `settings`. */
export function listIndicators(occupancy, settings, formatter) {
  return [
    settings.indicatorRate && formatter.formatPercent(calculateOccupancyRate(occupancy)),
    settings.indicatorVacant && `${occupancy.vacantNightCount} free`,
    settings.indicatorOccupied && `${occupancy.occupiedNightCount} booked`,
  ].filter(Boolean);
}

/** Describes what releasing the drag would do. */
export function describePlan(plan, formatter) {
  if (plan.type === 'swap') {
    return `Swap units with ${getReservationTitle(plan.otherReservation)}`;
  }
  const dates = formatter.formatDateRange(plan.checkIn, plan.checkOut);
  return `${dates} · ${describeNightCount(plan, formatter)}`;
}

/** Describes a saved plan. `unitName` is the name of the unit with `plan.unitId`. */
export function describeSavedPlan(plan, unitName, formatter) {
  const title = getReservationTitle(plan.reservation);
  if (plan.type === 'swap') {
    return `${title} and ${getReservationTitle(plan.otherReservation)} swapped units`;
  }
  const dates = formatter.formatDateRange(plan.checkIn, plan.checkOut);
  return plan.type === 'resize'
    ? `${title} changed to ${dates}, ${describeNightCount(plan, formatter)}`
    : `${title} moved to ${unitName}, ${dates}`;
}
