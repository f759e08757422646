import { buildFormatter, buildReservation, buildUnit } from '../../../../test/builders.js';
import { mapEntities } from '../../../domain/entities.js';
import { createRecordStore } from '../../../stores/recordStore.js';
import { findMovedReservation, findPlacementError, listPlacements } from '../placements.js';

const marta = buildReservation({ unitId: 'villa', checkIn: '2031-06-10', checkOut: '2031-06-13' });
const ken = buildReservation({ guestName: 'Ken Ito', unitId: 'loft', checkOut: '2031-06-15' });
const amara = buildReservation({
  guestName: 'Amara Obi',
  unitId: 'villa',
  checkIn: '2031-06-14',
  checkOut: '2031-06-16',
});

function buildRecords(reservations) {
  const lists = {
    unit: [buildUnit({ id: 'villa' }), buildUnit({ id: 'loft' })],
    reservation: reservations,
  };
  const store = createRecordStore();
  store
    .getState()
    .applyChanges(mapEntities((entity) => new Map(lists[entity]?.map((item) => [item.id, item]))));
  return store.getState();
}

/** Validates a plan that applies `changes` to the first of `reservations`. */
function findError(reservations, changes) {
  const [reservation] = reservations;
  const placements = listPlacements({ ...reservation, reservation, ...changes });
  return findPlacementError(placements, buildRecords(reservations), buildFormatter());
}

test('a bar dropped where it was changes nothing', () => {
  expect(listPlacements({ ...marta, reservation: marta })).toEqual([]);
});

test.each([
  ['an extension up to the next check-in', [marta, amara], { checkOut: '2031-06-14' }],
  [
    'a swap of two overlapping reservations',
    [marta, ken],
    { unitId: 'loft', otherReservation: ken },
  ],
  [
    'another unit for a feed reservation',
    [{ ...marta, calendarFeedId: 'feed' }],
    { unitId: 'loft' },
  ],
])('accepts %s', (_description, reservations, changes) => {
  expect(findError(reservations, changes)).toBeNull();
});

test.each([
  ['Overlaps with Ken Ito (10 – 15 Jun).', [marta, ken], { unitId: 'loft' }],
  [
    'Overlaps with Amara Obi (14 – 16 Jun).',
    [marta, ken, amara],
    { unitId: 'loft', otherReservation: ken },
  ],
  [
    'These dates can only be changed where the guest booked.',
    [{ ...marta, calendarFeedId: 'feed' }],
    { checkOut: '2031-06-14' },
  ],
  [
    'The discount would be more than the price.',
    [{ ...marta, priceAdjustmentCents: -10_000 }],
    { checkOut: '2031-06-11' },
  ],
  [
    'This reservation has been cancelled or deleted.',
    [{ ...marta, deletedAt: '2031-06-01T00:00:00.000Z' }],
    { unitId: 'loft' },
  ],
  ['That unit has been deleted.', [marta], { unitId: 'cabin' }],
  ['The calendar ends here.', [marta], { checkIn: '2199-12-30', checkOut: '2200-01-02' }],
])('rejects with "%s"', (expectedMessage, reservations, changes) => {
  expect(findError(reservations, changes)).toBe(expectedMessage);
});

describe('findMovedReservation', () => {
  function findMovedGuest(nextReservations) {
    const [previous, next] = [[marta], nextReservations].map(buildRecords);
    return findMovedReservation(previous.reservationsByUnitId, next.reservationsByUnitId)
      ?.guestName;
  }

  test('finds a new reservation', () => {
    expect(findMovedGuest([marta, ken])).toBe('Ken Ito');
  });

  test('finds new dates', () => {
    expect(findMovedGuest([{ ...marta, checkOut: '2031-06-20' }])).toBe('Marta Silva');
  });

  test('ignores other edits', () => {
    expect(findMovedGuest([{ ...marta, adults: 4 }])).toBeUndefined();
  });
});
