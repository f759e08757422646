import { findCheckInIndex, findOverlappingReservation } from '../../domain/overlap.js';
import { getReservationTitle, holdsNights } from '../../domain/reservations.js';

function buildNightsKey(reservation) {
  const { unitId, checkIn, checkOut } = reservation;
  return `${unitId}|${checkIn}|${checkOut}|${holdsNights(reservation)}`;
}

function buildDuplicateKey(reservation) {
  const title = getReservationTitle(reservation).toLowerCase().replace(/\s+/g, ' ');
  return `${buildNightsKey(reservation)}|${title}`;
}

function getOrAddList(listsByKey, key) {
  if (!listsByKey.has(key)) {
    listsByKey.set(key, []);
  }
  return listsByKey.get(key);
}

/** Finds duplicates and overlaps by the rules of the server's `imports/collisions.py`. */
export function createReservationIndex(storedReservations) {
  const reservationsByKey = new Map();
  const reservationsByUnitId = new Map();

  function indexReservation(reservation) {
    // A calendar feed rarely has the guest's name, so its reservations match by dates alone.
    const buildKey = reservation.calendarFeedId ? buildNightsKey : buildDuplicateKey;
    getOrAddList(reservationsByKey, buildKey(reservation)).push(reservation);
    const unitReservations = getOrAddList(reservationsByUnitId, reservation.unitId);
    const insertionIndex = findCheckInIndex(unitReservations, reservation.checkIn);
    unitReservations.splice(insertionIndex, 0, reservation);
  }

  storedReservations.forEach(indexReservation);

  return {
    /** Equal cancelled reservations can coexist, so each stored one matches only one row. */
    claimDuplicate(reservation) {
      const duplicates =
        reservationsByKey.get(buildDuplicateKey(reservation)) ??
        reservationsByKey.get(buildNightsKey(reservation));
      return holdsNights(reservation) ? duplicates?.[0] : duplicates?.pop();
    },

    findOverlap(reservation) {
      const { unitId, checkIn, checkOut } = reservation;
      const candidates = (holdsNights(reservation) && reservationsByUnitId.get(unitId)) || [];
      return findOverlappingReservation(candidates, { id: null, checkIn, checkOut });
    },

    addReservation(reservation) {
      if (holdsNights(reservation)) {
        indexReservation(reservation);
      }
    },
  };
}
