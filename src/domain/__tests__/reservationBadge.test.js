import { buildReservation } from '../../../test/builders.js';
import { getReservationBadge } from '../reservationBadge.js';

test.each([
  ['2031-06-09', undefined],
  ['2031-06-10', 'Arrives today'],
  ['2031-06-12', 'Staying'],
  ['2031-06-13', 'Leaves today'],
  ['2031-06-14', undefined],
])('on %s a reservation from 10 to 13 June is labelled %s', (today, expectedLabel) => {
  const reservation = buildReservation({ checkIn: '2031-06-10', checkOut: '2031-06-13' });

  expect(getReservationBadge(reservation, today)?.label).toBe(expectedLabel);
});

test.each([
  [{ status: 'cancelled' }, 'Cancelled'],
  [{ hasConflict: true }, 'Double booked'],
])('%j outranks the arrival', (fields, expectedLabel) => {
  const reservation = buildReservation({ checkIn: '2031-06-10', ...fields });

  expect(getReservationBadge(reservation, '2031-06-10').label).toBe(expectedLabel);
});
