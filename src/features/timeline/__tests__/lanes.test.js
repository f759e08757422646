import { buildReservation } from '../../../../test/builders.js';
import { createLaneLookup } from '../lanes.js';

/** Returns `laneIndex/laneCount` for each `[checkInDay, checkOutDay]` in June. */
function listLanes(...dayPairs) {
  const reservations = dayPairs.map(([checkInDay, checkOutDay]) =>
    buildReservation({ checkIn: `2031-06-${checkInDay}`, checkOut: `2031-06-${checkOutDay}` }),
  );
  return reservations
    .map(createLaneLookup(reservations))
    .map(({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`);
}

test('back-to-back reservations keep the whole row', () => {
  expect(listLanes([10, 13], [13, 15])).toEqual(['0/1', '0/1']);
});

test('only the overlapping reservations share the row', () => {
  expect(listLanes([10, 13], [12, 15], [15, 18])).toEqual(['0/2', '1/2', '0/1']);
});

test('a lane is reused after a check-out', () => {
  expect(listLanes([10, 20], [11, 13], [13, 15])).toEqual(['0/2', '1/2', '1/2']);
});

test('three reservations on one night get three lanes', () => {
  expect(listLanes([10, 13], [11, 13], [12, 13])).toEqual(['0/3', '1/3', '2/3']);
});
