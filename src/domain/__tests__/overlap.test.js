import { buildFormatter, buildReservation } from '../../../test/builders.js';
import {
  describeOverlap,
  findOverlappingReservation,
  listCheckInsInRange,
  listReservationsInRange,
} from '../overlap.js';

const JUNE = { start: '2031-06-01', end: '2031-06-30' };

describe('findOverlappingReservation', () => {
  const stored = buildReservation({ checkIn: '2031-06-10', checkOut: '2031-06-20' });

  test.each([
    ['shares its last night', '2031-06-19', '2031-06-22'],
    ['shares its first night', '2031-06-08', '2031-06-11'],
    ['lies wholly inside it', '2031-06-12', '2031-06-14'],
    ['encloses it', '2031-06-01', '2031-06-30'],
  ])('finds a reservation when the candidate %s', (_title, checkIn, checkOut) => {
    expect(findOverlappingReservation([stored], { checkIn, checkOut })).toBe(stored);
  });

  test.each([
    ['checks out on its check-in day', '2031-06-08', '2031-06-10'],
    ['checks in on its check-out day', '2031-06-20', '2031-06-22'],
  ])('finds nothing when the candidate %s', (_title, checkIn, checkOut) => {
    expect(findOverlappingReservation([stored], { checkIn, checkOut })).toBeUndefined();
  });

  test('ignores the candidate itself', () => {
    expect(findOverlappingReservation([stored], stored)).toBeUndefined();
  });

  test('ignores a cancelled reservation', () => {
    const cancelled = buildReservation({ status: 'cancelled' });

    expect(findOverlappingReservation([cancelled], buildReservation())).toBeUndefined();
  });
});

test('listCheckInsInRange includes both ends of the range', () => {
  const reservations = ['2031-05-31', '2031-06-01', '2031-06-30', '2031-07-01'].map((checkIn) =>
    buildReservation({ checkIn, checkOut: '2031-07-05' }),
  );

  const checkIns = listCheckInsInRange(reservations, JUNE).map(({ checkIn }) => checkIn);

  expect(checkIns).toEqual(['2031-06-01', '2031-06-30']);
});

test('listReservationsInRange finds the last night of a 365-night reservation', () => {
  const reservation = buildReservation({ checkIn: '2030-06-02', checkOut: '2031-06-02' });

  expect(listReservationsInRange([reservation], JUNE)).toEqual([reservation]);
});

test('describeOverlap names the guest and the dates', () => {
  const reservation = buildReservation({
    guestName: 'Ken Ito',
    checkIn: '2031-06-11',
    checkOut: '2031-06-14',
  });

  expect(describeOverlap(reservation, buildFormatter())).toBe(
    'Overlaps with Ken Ito (11 – 14 Jun).',
  );
});
