import { getReservationTitle } from './reservations.js';
import { normalizeSearchText } from './text.js';

/** Records are immutable, so an entry stays valid for the lifetime of its key. */
const searchTextByReservation = new WeakMap();

function getSearchText(reservation) {
  let searchText = searchTextByReservation.get(reservation);
  if (searchText === undefined) {
    searchText = normalizeSearchText(getReservationTitle(reservation));
    searchTextByReservation.set(reservation, searchText);
  }
  return searchText;
}

/** Normalizes the names in advance, which would otherwise delay the first keystroke. */
export function warmSearchCache(reservations) {
  reservations.forEach(getSearchText);
}

/** Returns those of `reservations` whose guest name or unit name contains `query`. */
export function searchReservations(reservations, units, query) {
  const normalizedQuery = normalizeSearchText(query.trim());
  if (normalizedQuery === '') {
    return reservations;
  }
  const matchingUnitIds = new Set(
    units
      .filter((unit) => normalizeSearchText(unit.name).includes(normalizedQuery))
      .map((unit) => unit.id),
  );
  return reservations.filter(
    (reservation) =>
      matchingUnitIds.has(reservation.unitId) ||
      getSearchText(reservation).includes(normalizedQuery),
  );
}
