import { buildReservation } from '../../../test/builders.js';
import { calculateOccupancy, calculateOccupancyRate, sumOccupancies } from '../occupancy.js';

test('3 nights in a 30-day month leave 27 vacant', () => {
  const reservation = buildReservation({ checkIn: '2031-06-10', checkOut: '2031-06-13' });

  expect(calculateOccupancy([reservation], '2031-06')).toEqual({
    totalNightCount: 30,
    occupiedNightCount: 3,
    blockedNightCount: 0,
    vacantNightCount: 27,
  });
});

test('only the nights inside the month count', () => {
  const reservations = [
    buildReservation({ checkIn: '2031-05-28', checkOut: '2031-06-03' }),
    buildReservation({ checkIn: '2031-06-30', checkOut: '2031-07-04' }),
  ];

  expect(calculateOccupancy(reservations, '2031-06').occupiedNightCount).toBe(3);
});

test('a night that two reservations share counts once', () => {
  const reservations = [
    buildReservation({ checkIn: '2031-06-10', checkOut: '2031-06-20' }),
    buildReservation({ checkIn: '2031-06-12', checkOut: '2031-06-14' }),
  ];

  expect(calculateOccupancy(reservations, '2031-06').occupiedNightCount).toBe(10);
});

test.each([
  ['tentative', { occupiedNightCount: 3, blockedNightCount: 0, vacantNightCount: 27 }],
  ['blocked', { occupiedNightCount: 0, blockedNightCount: 3, vacantNightCount: 27 }],
  ['cancelled', { occupiedNightCount: 0, blockedNightCount: 0, vacantNightCount: 30 }],
])('3 %s nights count as %j', (status, expectedCounts) => {
  const reservation = buildReservation({ status, checkIn: '2031-06-10', checkOut: '2031-06-13' });

  expect(calculateOccupancy([reservation], '2031-06')).toMatchObject(expectedCounts);
});

test('the combined rate divides by the nights of all units', () => {
  const reservation = buildReservation({ checkIn: '2031-06-10', checkOut: '2031-06-13' });
  const occupancies = [[reservation], []].map((list) => calculateOccupancy(list, '2031-06'));

  expect(calculateOccupancyRate(sumOccupancies(occupancies))).toBe(0.05);
});

test('the combined rate of no units is null', () => {
  expect(calculateOccupancyRate(sumOccupancies([]))).toBeNull();
});
