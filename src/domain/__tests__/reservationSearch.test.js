import { buildReservation, buildUnit } from '../../../test/builders.js';
import { searchReservations } from '../reservationSearch.js';

const units = [buildUnit({ name: 'Loft' }), buildUnit({ name: 'Château' })];
const reservations = [
  buildReservation({ id: 'jose', unitId: units[0].id, guestName: 'José (late)' }),
  buildReservation({ id: 'isik', unitId: units[1].id, guestName: 'Işık' }),
  buildReservation({ id: 'nameless', unitId: units[0].id, guestName: '', bookingSource: 'airbnb' }),
];

test.each([
  ['JOSE', ['jose']],
  [' isik ', ['isik']],
  ['chateau', ['isik']],
  ['loft', ['jose', 'nameless']],
  ['airbnb', ['nameless']],
  ['(', ['jose']],
  ['.*', []],
  ['', ['jose', 'isik', 'nameless']],
])('the query "%s" matches %j', (query, expectedIds) => {
  expect(searchReservations(reservations, units, query).map(({ id }) => id)).toEqual(expectedIds);
});

test('a renamed guest no longer matches the old name', () => {
  searchReservations(reservations, units, 'jose');

  expect(searchReservations([{ ...reservations[0], guestName: 'Ken' }], units, 'jose')).toEqual([]);
});
