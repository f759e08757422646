import { buildReservation } from '../../../test/builders.js';
import { calculateTotalCents, getReservationTitle, isPriceMissing } from '../reservations.js';

test('calculateTotalCents adds the price adjustment to fee × nights', () => {
  const totalCents = calculateTotalCents({
    checkIn: '2031-06-01',
    checkOut: '2031-06-08',
    nightlyFeeCents: 7143,
    priceAdjustmentCents: -1,
  });

  expect(totalCents).toBe(50000);
});

test.each([
  [{ guestName: 'Ken Ito' }, 'Ken Ito'],
  [{ guestName: '', bookingSource: 'airbnb' }, 'Airbnb guest'],
  [{ status: 'blocked', description: 'Roof repair\nCall Luis' }, 'Roof repair'],
  [{ status: 'blocked' }, 'Blocked'],
])('getReservationTitle of %j is %s', (fields, expectedTitle) => {
  expect(getReservationTitle(buildReservation(fields))).toBe(expectedTitle);
});

test.each([
  ['airbnb', true],
  ['direct', false],
])('isPriceMissing of a %s reservation without a fee is %s', (bookingSource, expected) => {
  expect(isPriceMissing(buildReservation({ bookingSource, nightlyFeeCents: 0 }))).toBe(expected);
});
