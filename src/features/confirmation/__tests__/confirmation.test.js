import {
  buildFormatter,
  buildPayment,
  buildReservation,
  buildUnit,
} from '../../../../test/builders.js';
import { buildConfirmation } from '../buildConfirmation.js';
import { renderDocument } from '../renderDocument.js';
import { renderMessage } from '../renderMessage.js';

const formatter = buildFormatter();

function createConfirmation(reservationFields, overrides) {
  return buildConfirmation({
    reservation: buildReservation(reservationFields),
    unit: buildUnit(),
    payments: [],
    propertyName: 'Olive Grove',
    today: '2031-06-02',
    formatter,
    ...overrides,
  });
}

test('the message has the reservation, its price, payments and balance, and no private note', () => {
  const confirmation = createConfirmation(
    { priceAdjustmentCents: -2000, description: 'Haggles' },
    { payments: [buildPayment({ paymentMethod: 'transfer' })] },
  );

  expect(renderMessage(confirmation, formatter)).toBe(`Olive Grove
Booking confirmation

Guest: Marta Silva
Accommodation: Garden Villa
Party: 2 adults
Length of stay: 3 nights
Check-in: Tue 10 Jun 2031
Check-out: Fri 13 Jun 2031

3 nights × €80.00: €240.00
Discount: -€20.00
Total: €220.00

Payment (1 Jun 2031 · Bank transfer): €50.00
Balance due: €170.00

Your stay is confirmed. We look forward to welcoming you.`);
});

test('the document escapes every text that the owner typed', () => {
  const markup = '<b>Ana</b> & Co';
  const confirmation = createConfirmation(
    { guestName: markup },
    { propertyName: markup, unit: buildUnit({ name: markup }) },
  );

  const source = renderDocument(confirmation, formatter);

  expect(source.match(/&#60;b&#62;Ana&#60;\/b&#62; &#38; Co/g)).toHaveLength(3);
});

test('a tentative reservation is not called confirmed', () => {
  expect(createConfirmation({ status: 'tentative' }).title).toBe('Provisional booking');
});

test('a cancellation states the amount kept after refunds', () => {
  const payments = [buildPayment(), buildPayment({ amountCents: -2000 })];

  const { sections } = createConfirmation({ status: 'cancelled' }, { payments });

  expect(sections[1].totalLine).toMatchObject({
    label: 'Kept after cancellation',
    amountCents: 3000,
  });
});

test('an agreed price without a nightly fee is one line', () => {
  const { sections } = createConfirmation({ nightlyFeeCents: 0, priceAdjustmentCents: 50000 });

  expect(sections[0].lines).toEqual([{ label: '3 nights, agreed price', amountCents: 50000 }]);
});

test('a missing price is left out, not shown as zero', () => {
  expect(createConfirmation({ bookingSource: 'airbnb', nightlyFeeCents: 0 }).sections).toEqual([]);
});
