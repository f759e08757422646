import { buildFormatter, buildReservation, buildUnit } from '../../../../test/builders.js';
import { createDraftReservation, toFormValues } from '../formValues.js';
import { createReservationSchema } from '../reservationSchema.js';

const unit = buildUnit({ defaultNightlyFeeCents: 9500, maxGuestCount: 1 });
const schema = createReservationSchema({
  unitsById: new Map([[unit.id, unit]]),
  isGuestNameRequired: true,
});

/** Parses the values of 3 nights at 80.00, after `changedValues`. */
function parseValues(changedValues) {
  const reservation = buildReservation({ unitId: unit.id });
  const values = toFormValues(reservation, buildFormatter().formatAmountInput);
  return schema.safeParse({ ...values, ...changedValues });
}

test.each([
  ['guestName', 'Enter the guest’s name.', '   '],
  ['guestName', 'Use at most 120 characters.', 'a'.repeat(121)],
  ['guestName', 'This has a hidden character. Type it again.', 'Ana\0'],
  ['description', 'Use at most 2000 characters.', 'a'.repeat(2001)],
  ['unitId', 'Choose a unit.', 'deleted-unit-id'],
  ['checkOut', 'Check-out must be after check-in.', '2031-06-10'],
  ['checkOut', 'A stay can be at most 365 nights.', '2032-06-10'],
  ['nightlyFee', 'The amount can’t be negative.', '-1'],
  ['nightlyFee', 'Enter an amount like 80 or 80.50.', '80.505'],
  ['nightlyFee', 'The amount can be at most 99,999,999.99.', '100000000'],
  ['agreedPrice', 'The amount can’t be negative.', '-1'],
  ['guestEmail', 'Enter an address like name@example.com.', 'marta@example'],
])('%s is rejected with "%s"', (name, expectedMessage, value) => {
  const { error } = parseValues({ [name]: value });

  expect(error.issues).toMatchObject([{ path: [name], message: expectedMessage }]);
});

test('365 nights are accepted', () => {
  expect(parseValues({ checkOut: '2032-06-09' }).data.nights).toBe(365);
});

test('an agreed price of 500.00 for 7 nights at 71.43 totals 500.00', () => {
  const { data } = parseValues({ checkOut: '2031-06-17', nightlyFee: '71.43', agreedPrice: '500' });

  expect(data).toMatchObject({ priceAdjustmentCents: -1, totalCents: 50000 });
});

test('an agreed price of 0 makes the reservation free', () => {
  expect(parseValues({ agreedPrice: '0' }).data.priceAdjustmentCents).toBe(-24000);
});

test('clearing the agreed price removes a stored adjustment', () => {
  const { data } = parseValues({ priceAdjustmentCents: -4000, agreedPrice: '' });

  expect(data).toMatchObject({ priceAdjustmentCents: 0, totalCents: 24000 });
});

test('a draft for a tapped cell has one night and the unit’s defaults', () => {
  const params = { unitId: unit.id, checkIn: '2031-06-30' };

  expect(createDraftReservation(params, [buildUnit(), unit])).toMatchObject({
    unitId: unit.id,
    checkOut: '2031-07-01',
    adults: 1,
    nightlyFeeCents: 9500,
  });
});
