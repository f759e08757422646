import { buildFormatter, buildReservation } from '../../../test/builders.js';
import { findTodayIndex, getSectionTitle, orderSearchResults } from '../reservationList.js';

const reservations = [
  buildReservation({ checkIn: '2031-05-28', checkOut: '2031-06-02' }),
  buildReservation({ checkIn: '2031-06-10', checkOut: '2031-06-13' }),
  buildReservation({ checkIn: '2031-06-20', checkOut: '2031-06-22' }),
];

test.each([
  ['the first reservation when all are ahead', '2031-01-01', 0],
  ['the next arrival', '2031-06-05', 1],
  ['a reservation in progress', '2031-06-11', 1],
  ['a reservation that ends today', '2031-06-13', 1],
  ['the last reservation when all are past', '2031-12-01', 2],
])('a list opens at %s', (_name, today, expectedIndex) => {
  expect(findTodayIndex(reservations, today)).toBe(expectedIndex);
});

test.each([
  [null, 'May 2031'],
  [{ start: '2031-05-28', end: '2031-06-30' }, 'May 2031'],
  [{ start: '2031-05-29', end: '2031-06-30' }, 'Arrived earlier · not in totals'],
])('with the range %j, a check-in on 28 May is under "%s"', (range, expectedTitle) => {
  expect(getSectionTitle(reservations[0], range, buildFormatter())).toBe(expectedTitle);
});

test('search results list upcoming reservations, then past ones from the latest', () => {
  const checkIns = orderSearchResults(reservations, '2031-06-15').map(({ checkIn }) => checkIn);

  expect(checkIns).toEqual(['2031-06-20', '2031-06-10', '2031-05-28']);
});

test('a search result of 365 nights that ends today counts as current', () => {
  const results = [
    buildReservation({ checkIn: '2029-01-10', checkOut: '2029-01-12' }),
    buildReservation({ checkIn: '2030-06-15', checkOut: '2031-06-15' }),
    buildReservation({ checkIn: '2031-01-10', checkOut: '2031-01-12' }),
  ];

  const checkIns = orderSearchResults(results, '2031-06-15').map(({ checkIn }) => checkIn);

  expect(checkIns).toEqual(['2030-06-15', '2031-01-10', '2029-01-10']);
});
