import JSZip from 'jszip';

import { buildPayment, buildReservation, buildUnit } from '../../../../test/builders.js';
import { evaluateInTimeZone } from '../../../../test/evaluateInTimeZone.js';
import { readWorkbook } from '../../../../test/readWorkbook.js';
import { buildReservationWorkbook } from '../reservationWorkbook.js';

const unit = buildUnit({ name: 'Loft' });

// jszip schedules its work with `setImmediate`.
beforeEach(() => jest.useRealTimers());

async function exportAndRead(reservations, paymentsByReservationId = new Map()) {
  const unitsById = new Map([[unit.id, unit]]);
  return readWorkbook(
    await buildReservationWorkbook({ reservations, unitsById, paymentsByReservationId }),
  );
}

/** Returns the cell under `header` in the export of one reservation with `fields`. */
async function readExportedCell(header, fields) {
  const { rows, cellTypes } = await exportAndRead([buildReservation(fields)]);
  const columnIndex = rows[0].indexOf(header);
  return { value: rows[1][columnIndex], type: cellTypes[1][columnIndex] };
}

async function readPart(bytes, partPath) {
  const archive = await JSZip.loadAsync(bytes);
  return archive.file(partPath).async('string');
}

test('with no reservations only the header row is written', async () => {
  const { rows } = await exportAndRead([]);

  expect(rows.map((row) => row.join(', '))).toEqual([
    'Unit, Guest, Check-in, Check-out, Nights, Adults, Children, Nightly fee, Total, Description, ' +
      'Status, Price adjustment, Paid, Balance, Source, Phone, Email',
  ]);
});

test('the header is frozen and every column has a width', async () => {
  const { firstUnfrozenCell, columnWidths } = await exportAndRead([]);

  expect(firstUnfrozenCell).toBe('A2');
  expect(columnWidths).toHaveLength(17);
});

test('a row holds dates as dates and amounts as numbers', async () => {
  const reservation = buildReservation({
    unitId: unit.id,
    nightlyFeeCents: 8050,
    priceAdjustmentCents: -151,
    description: 'Late arrival',
    bookingSource: 'bookingCom',
    guestPhone: '00351912',
    guestEmail: 'marta@example.com',
  });
  const payments = [buildPayment({ amountCents: 5000 }), buildPayment({ amountCents: -1000 })];

  const { rows } = await exportAndRead([reservation], new Map([[reservation.id, payments]]));

  expect(rows[1]).toEqual([
    'Loft',
    'Marta Silva',
    '2031-06-10 00:00:00',
    '2031-06-13 00:00:00',
    3,
    2,
    0,
    80.5,
    239.99,
    'Late arrival',
    'Confirmed',
    -1.51,
    40,
    199.99,
    'Booking.com',
    '00351912',
    'marta@example.com',
  ]);
});

test.each([
  '=1+1',
  '@SUM(A1)',
  '<b>Ana</b> & "Co" ]]>',
  'vertical\u000btab\uffff',
  ' two\r\nlines\t',
  'Işık 李 🏡',
])('the description %j stays the same text', async (description) => {
  expect(await readExportedCell('Description', { description })).toEqual({
    value: description,
    type: 's',
  });
});

test('the highest total keeps its cents', async () => {
  const fields = { nightlyFeeCents: 9_999_999_999, checkIn: '2031-01-01', checkOut: '2032-01-01' };

  expect(await readExportedCell('Total', fields)).toEqual({ value: 36_499_999_996.35, type: 'n' });
});

test('an optional field that a record lacks is an empty cell', async () => {
  expect((await readExportedCell('Phone', { guestPhone: undefined })).value).toBeNull();
});

test('the balance is empty for an owner who records no payments', async () => {
  expect((await readExportedCell('Balance')).value).toBeNull();
});

test('text that looks like a character escape is itself escaped', async () => {
  const bytes = await buildReservationWorkbook({
    reservations: [buildReservation({ description: '_x0041_' })],
    unitsById: new Map(),
    paymentsByReservationId: new Map(),
  });

  expect(await readPart(bytes, 'xl/sharedStrings.xml')).toContain('>_x005F_x0041_<');
});

test.each(['Pacific/Kiritimati', 'Europe/London', 'Pacific/Pago_Pago'])(
  '20 December 2031 is serial 48202 in %s',
  async (timeZone) => {
    const reservation = buildReservation({ checkIn: '2031-12-20', checkOut: '2031-12-21' });
    const bytes = evaluateInTimeZone({
      timeZone,
      modulePath: 'src/features/export/reservationWorkbook.js',
      expression: `module.buildReservationWorkbook({
        reservations: [${JSON.stringify(reservation)}],
        unitsById: new Map(),
        paymentsByReservationId: new Map(),
      }).then(Array.from)`,
    });

    expect(await readPart(bytes, 'xl/worksheets/sheet1.xml')).toMatch(/<c r="C2"[^>]*><v>48202</);
  },
);
