import { buildPayment, buildReservation, buildUnit } from '../../../test/builders.js';
import {
  listRevenueBySource,
  listRevenueByUnit,
  sumRetainedPayments,
} from '../revenueBreakdown.js';

const villa = buildUnit({ name: 'Villa' });
const loft = buildUnit({ name: 'Loft' });

test('units are ordered by revenue, each with its share', () => {
  const reservations = [
    buildReservation({ unitId: villa.id, nightlyFeeCents: 1000 }),
    buildReservation({ unitId: loft.id, nightlyFeeCents: 3000 }),
  ];

  expect(listRevenueByUnit(reservations, [villa, loft])).toMatchObject([
    { unit: loft, revenueCents: 9000, share: 0.75 },
    { unit: villa, revenueCents: 3000, share: 0.25 },
  ]);
});

test('a unit with only a tentative reservation has no revenue and no share', () => {
  const reservation = buildReservation({ unitId: villa.id, status: 'tentative' });

  expect(listRevenueByUnit([reservation], [villa])).toMatchObject([
    { revenueCents: 0, tentativeCents: 24000, share: 0 },
  ]);
});

test('revenue whose unit is missing gets an entry of its own', () => {
  expect(listRevenueByUnit([buildReservation()], [villa])).toMatchObject([
    { unit: undefined, revenueCents: 24000, share: 1 },
    { unit: villa, revenueCents: 0 },
  ]);
});

test('only sources with a confirmed reservation are listed', () => {
  const reservations = [
    buildReservation({ bookingSource: 'airbnb' }),
    buildReservation({ bookingSource: 'vrbo', status: 'cancelled' }),
  ];

  expect(listRevenueBySource(reservations)).toMatchObject([{ key: 'airbnb', revenueCents: 24000 }]);
});

test.each([
  ['cancelled', [5000], 5000],
  ['cancelled', [5000, -2000], 3000],
  ['cancelled', [-2000], 0],
  ['confirmed', [5000], 0],
])('a %s reservation with payments %j retains %d cents', (status, amounts, expectedCents) => {
  const reservation = buildReservation({ status });
  const payments = amounts.map((amountCents) => buildPayment({ amountCents }));

  expect(sumRetainedPayments([reservation], new Map([[reservation.id, payments]]))).toBe(
    expectedCents,
  );
});
