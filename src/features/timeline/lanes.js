import { SINGLE_LANE } from './geometry.js';

/** Splits `sortedReservations` into runs that are connected by shared nights. */
function listOverlapGroups(sortedReservations) {
  const groups = [];
  let latestCheckOut = '';
  for (const reservation of sortedReservations) {
    if (reservation.checkIn >= latestCheckOut) {
      groups.push([]);
    }
    groups[groups.length - 1].push(reservation);
    if (reservation.checkOut > latestCheckOut) {
      latestCheckOut = reservation.checkOut;
    }
  }
  return groups.filter((group) => group.length > 1);
}

function assignGroupLanes(group) {
  const laneCheckOuts = [];
  const laneIndexes = group.map(({ checkIn, checkOut }) => {
    const freeIndex = laneCheckOuts.findIndex((laneCheckOut) => laneCheckOut <= checkIn);
    const laneIndex = freeIndex === -1 ? laneCheckOuts.length : freeIndex;
    laneCheckOuts[laneIndex] = checkOut;
    return laneIndex;
  });
  const laneCount = laneCheckOuts.length;
  return group.map(({ id }, index) => [id, { laneIndex: laneIndexes[index], laneCount }]);
}

/**
 * Divides a row into lanes wherever `unitReservations` (ascending `checkIn`) overlap, so that every
 * bar stays visible. Returns a function from a reservation to its `{ laneIndex, laneCount }`.
 */
export function createLaneLookup(unitReservations) {
  const lanesById = new Map(listOverlapGroups(unitReservations).flatMap(assignGroupLanes));
  return (reservation) => lanesById.get(reservation.id) ?? SINGLE_LANE;
}

/** The server flags only the platform's side of an overlap; both bars are marked. */
export function isDoubleBooked(reservation, lane) {
  return reservation.hasConflict || lane.laneCount > 1;
}
