import { getReservationTitle } from './reservations.js';
import { normalizeSearchText } from './text.js';

/** Lists are immutable, so an entry stays valid for the lifetime of its key. */
const searchTextsByList = new WeakMap();

/** Normalizes the names in advance, which would otherwise delay the first keystroke. */
export function warmSearchCache(reservations) {
  if (!searchTextsByList.has(reservations)) {
    searchTextsByList.set(
      reservations,
      reservations.map((reservation) => normalizeSearchText(getReservationTitle(reservation))),
    );
  }
}

/** Returns those of `reservations` whose guest name or unit name contains `query`. */
export function searchReservations(reservations, units, query) {
  const normalizedQuery = normalizeSearchText(query.trim());
  if (normalizedQuery === '') {
    return reservations;
  }
  warmSearchCache(reservations);
  const searchTexts = searchTextsByList.get(reservations);
  const matchingUnitIds = new Set(
    units
      .filter((unit) => normalizeSearchText(unit.name).includes(normalizedQuery))
      .map((unit) => unit.id),
  );
  return reservations.filter(
    (reservation, index) =>
      searchTexts[index].includes(normalizedQuery) || matchingUnitIds.has(reservation.unitId),
  );
}
