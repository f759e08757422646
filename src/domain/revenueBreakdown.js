import { sumPayments } from './payments.js';
import { BOOKING_SOURCE_LABELS } from './reservations.js';
import { summarizeRevenue } from './revenue.js';

const MISSING_UNIT_KEY = 'missingUnit';

/**
 * Returns `summarizeRevenue` for each of `keys`, with its `key` and its `share` of the revenue
 * (0 to 1), by descending revenue. `getKey(reservation)` must return one of `keys`.
 */
function groupRevenue(reservations, keys, getKey) {
  const reservationsByKey = new Map(keys.map((key) => [key, []]));
  for (const reservation of reservations) {
    reservationsByKey.get(getKey(reservation)).push(reservation);
  }
  const groups = keys.map((key) => ({ key, ...summarizeRevenue(reservationsByKey.get(key)) }));
  const totalCents = groups.reduce((sum, group) => sum + group.revenueCents, 0);
  return groups
    .map((group) => ({ ...group, share: totalCents === 0 ? 0 : group.revenueCents / totalCents }))
    .sort((first, second) => second.revenueCents - first.revenueCents);
}

/**
 * Returns one entry for each of `units`. Between two syncs a reservation can lack its unit; those
 * get an entry whose `unit` is undefined, so that the entries always sum to the total.
 */
export function listRevenueByUnit(reservations, units) {
  const unitsById = new Map(units.map((unit) => [unit.id, unit]));
  const getKey = ({ unitId }) => (unitsById.has(unitId) ? unitId : MISSING_UNIT_KEY);
  return groupRevenue(reservations, [...unitsById.keys(), MISSING_UNIT_KEY], getKey)
    .map((group) => ({ ...group, unit: unitsById.get(group.key) }))
    .filter((group) => group.unit || group.revenueCents > 0);
}

/** Returns one entry for each `bookingSource` that has a confirmed reservation. */
export function listRevenueBySource(reservations) {
  const sources = Object.keys(BOOKING_SOURCE_LABELS);
  return groupRevenue(reservations, sources, (reservation) => reservation.bookingSource).filter(
    (group) => group.reservationCount > 0,
  );
}

/** Sums what was paid and not refunded for the cancelled ones among `reservations`. */
export function sumRetainedPayments(reservations, paymentsByReservationId) {
  return reservations
    .filter((reservation) => reservation.status === 'cancelled')
    .reduce((sum, { id }) => sum + Math.max(0, sumPayments(paymentsByReservationId.get(id))), 0);
}
