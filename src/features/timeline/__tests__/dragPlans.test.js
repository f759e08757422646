import { buildReservation } from '../../../../test/builders.js';
import { findDragOrigin, planDrag } from '../dragPlans.js';

const marta = buildReservation({ unitId: 'villa', checkIn: '2031-06-10', checkOut: '2031-06-13' });
const amara = buildReservation({ unitId: 'villa', checkIn: '2031-06-18', checkOut: '2031-06-20' });
const ken = buildReservation({ unitId: 'loft', checkIn: '2031-06-12', checkOut: '2031-06-15' });

function buildGrid(villaReservations = [marta, amara]) {
  return {
    range: { start: '2031-06-01', end: '2033-06-01' },
    units: [{ id: 'villa' }, { id: 'loft' }, { id: 'cabin' }],
    reservationsByUnitId: new Map([
      ['villa', villaReservations],
      ['loft', [ken]],
    ]),
  };
}

/** Returns the centre of the cell for `day` of June; a fraction moves it within the cell. */
function getPoint([rowIndex, day]) {
  return { x: (day - 0.5) * 40, y: (rowIndex + 0.5) * 60 };
}

function planCellDrag(source, target, grid = buildGrid()) {
  return planDrag(findDragOrigin(getPoint(source), grid), getPoint(target), grid);
}

test.each([
  [
    'selects one night without movement',
    [0, 15],
    [0, 15],
    ['select', 'villa', '2031-06-15', '2031-06-16'],
  ],
  ['selects backwards', [2, 15], [2, 13], ['select', 'cabin', '2031-06-13', '2031-06-16']],
  ['selects within its own row', [0, 14], [2, 15], ['select', 'villa', '2031-06-14', '2031-06-16']],
  [
    'selects up to the next check-in',
    [0, 15],
    [0, 25],
    ['select', 'villa', '2031-06-15', '2031-06-18'],
  ],
  [
    'selects back to the last check-out',
    [0, 15],
    [0, 2],
    ['select', 'villa', '2031-06-13', '2031-06-16'],
  ],
  ['selects at most 365 nights', [2, 1], [2, 500], ['select', 'cabin', '2031-06-01', '2032-05-31']],
  [
    'moves a bar to the nearest day',
    [0, 11],
    [0, 12.6],
    ['move', 'villa', '2031-06-12', '2031-06-15'],
  ],
  [
    'moves a bar no lower than the last row',
    [0, 11],
    [9, 11],
    ['move', 'cabin', '2031-06-10', '2031-06-13'],
  ],
  ['never swaps within a unit', [0, 11], [0, 18], ['move', 'villa', '2031-06-17', '2031-06-20']],
  ['resizes the end', [0, 12.4], [0, 14.4], ['resize', 'villa', '2031-06-10', '2031-06-15']],
  ['resizes the start', [0, 9.6], [0, 8.6], ['resize', 'villa', '2031-06-09', '2031-06-13']],
  [
    'resizes to at least one night',
    [0, 12.4],
    [0, 3],
    ['resize', 'villa', '2031-06-10', '2031-06-11'],
  ],
  [
    'moves a bar whose end leaves the row',
    [0, 12.4],
    [2, 12.4],
    ['move', 'cabin', '2031-06-10', '2031-06-13'],
  ],
  [
    'swaps with the bar under the pointer',
    [0, 11],
    [1, 13],
    ['swap', 'loft', '2031-06-10', '2031-06-13'],
  ],
  [
    'swaps with a bar on the same dates',
    [0, 11],
    [1, 11],
    ['swap', 'loft', '2031-06-10', '2031-06-13'],
  ],
])('a drag %s', (_description, source, target, expected) => {
  const { type, unitId, checkIn, checkOut } = planCellDrag(source, target);

  expect([type, unitId, checkIn, checkOut]).toEqual(expected);
});

test('a touch below the last row starts nothing', () => {
  expect(findDragOrigin(getPoint([3, 11]), buildGrid())).toBeNull();
});

test('a touch on a conflict finds the bar of its lane', () => {
  const duplicate = { ...marta, id: 'duplicate' };
  const grid = buildGrid([marta, duplicate]);

  expect(findDragOrigin(getPoint([-0.25, 11]), grid).reservation).toBe(marta);
  expect(findDragOrigin(getPoint([0.25, 11]), grid).reservation).toBe(duplicate);
});

describe('a feed reservation', () => {
  const grid = buildGrid([{ ...marta, calendarFeedId: 'feed' }]);

  test('has no resize handles', () => {
    expect(findDragOrigin(getPoint([0, 12.4]), grid).resizedField).toBeNull();
  });

  test('keeps its dates on the way to another unit', () => {
    expect(planCellDrag([0, 11], [2, 14], grid)).toMatchObject({
      unitId: 'cabin',
      checkIn: '2031-06-10',
    });
  });
});
