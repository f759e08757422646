import { buildReservation } from '../../../test/builders.js';
import { calculateChangeRatio, calculateTrend } from '../trends.js';

const tenNights = buildReservation({
  checkIn: '2031-03-01',
  checkOut: '2031-03-11',
  nightlyFeeCents: 7300,
});

test('a trend covers the twelve months up to its last month', () => {
  expect(calculateTrend([], 1, '2031-06').range).toEqual({
    start: '2030-07-01',
    end: '2031-06-30',
  });
});

test('a reservation counts in full in the month of its check-in', () => {
  const reservation = buildReservation({ checkIn: '2031-01-30', checkOut: '2031-02-02' });

  expect(calculateTrend([reservation], 1, '2031-12').revenueByMonth.slice(0, 2)).toMatchObject([
    { month: '2031-01', revenueCents: 24000 },
    { month: '2031-02', revenueCents: 0 },
  ]);
});

test('the averages divide revenue by the nights sold and by the nights of all units', () => {
  expect(calculateTrend([tenNights], 2, '2031-12')).toMatchObject({
    averageNightlyRateCents: 7300,
    revenuePerAvailableNightCents: 100,
  });
});

test('a reservation without a price is left out of both averages', () => {
  const unpriced = buildReservation({
    checkIn: '2031-04-01',
    checkOut: '2031-09-13',
    nightlyFeeCents: 0,
    bookingSource: 'airbnb',
  });

  expect(calculateTrend([tenNights, unpriced], 1, '2031-12')).toMatchObject({
    unpricedReservationCount: 1,
    averageNightlyRateCents: 7300,
    revenuePerAvailableNightCents: 365,
  });
});

test('the nights of a block that fall in the period are not available', () => {
  const block = buildReservation({
    status: 'blocked',
    checkIn: '2031-07-20',
    checkOut: '2032-03-01',
  });

  expect(calculateTrend([tenNights, block], 1, '2031-12').revenuePerAvailableNightCents).toBe(365);
});

test('there are no averages without nights', () => {
  expect(calculateTrend([], 0, '2031-12')).toMatchObject({
    averageNightlyRateCents: null,
    revenuePerAvailableNightCents: null,
  });
});

test.each([
  [125, 100, 0.25],
  [0, 100, -1],
  [100, 0, null],
  [null, 100, null],
])('the change to %p from %p is %p', (value, previousValue, expectedRatio) => {
  expect(calculateChangeRatio(value, previousValue)).toBe(expectedRatio);
});
