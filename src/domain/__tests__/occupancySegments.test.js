import { buildReservation } from '../../../test/builders.js';
import { listOccupancySegments } from '../occupancySegments.js';

const SUNDAY = 0;
const MONDAY = 1;

// 1 June 2031 is a Sunday.
function listJuneSegments(checkIn, checkOut, firstWeekday = MONDAY) {
  return listOccupancySegments([buildReservation({ checkIn, checkOut })], '2031-06', firstWeekday);
}

test('three nights within a week are one segment with both ends', () => {
  expect(listJuneSegments('2031-06-10', '2031-06-13')).toMatchObject([
    { weekIndex: 2, columnIndex: 1, nightCount: 3, hasFirstNight: true, hasLastNight: true },
  ]);
});

test('a reservation is split at the end of a week', () => {
  expect(listJuneSegments('2031-06-07', '2031-06-10')).toMatchObject([
    { weekIndex: 1, columnIndex: 5, nightCount: 2, hasFirstNight: true, hasLastNight: false },
    { weekIndex: 2, columnIndex: 0, nightCount: 1, hasFirstNight: false, hasLastNight: true },
  ]);
});

test('the first weekday moves the split', () => {
  expect(listJuneSegments('2031-06-07', '2031-06-10', SUNDAY)).toMatchObject([
    { weekIndex: 0, columnIndex: 6, nightCount: 1 },
    { weekIndex: 1, columnIndex: 0, nightCount: 2 },
  ]);
});

test.each([
  ['2031-05-29', '2031-06-02', { hasFirstNight: false, hasLastNight: true }],
  ['2031-06-30', '2031-07-02', { hasFirstNight: true, hasLastNight: false }],
  ['2031-06-30', '2031-07-01', { hasFirstNight: true, hasLastNight: true }],
])('%s to %s has one night in June, with %j', (checkIn, checkOut, expectedEnds) => {
  expect(listJuneSegments(checkIn, checkOut)).toMatchObject([{ nightCount: 1, ...expectedEnds }]);
});

test('a check-out on the first of the month has no segment', () => {
  expect(listJuneSegments('2031-05-29', '2031-06-01')).toEqual([]);
});
