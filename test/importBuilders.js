const ROW_FIELDS = {
  rowNumber: 2,
  fingerprint: '0123456789abcdef0123456789abcdef',
  importedUnitId: null,
  unitName: 'Garden Villa',
  guestName: 'Marta Silva',
  checkIn: '2031-06-10',
  checkOut: '2031-06-13',
  adults: 2,
  children: 0,
  roomCount: null,
  currency: null,
  status: 'confirmed',
  bookingSource: null,
  description: null,
  guestPhone: null,
  guestEmail: null,
  unrecognizedValues: [],
  problem: null,
};

/** Returns a row of a preview as the app holds it. */
export function buildImportRow(fields) {
  return { ...ROW_FIELDS, totalCents: 24_000, nightlyFeeCents: null, paidCents: null, ...fields };
}

/** Returns a body of `POST /imports/preview`. Each of `rows` holds the fields that differ. */
export function buildPreviewBody({ rows = [{}], ...fields } = {}) {
  const amounts = { total: '240.00', nightlyFee: null, paid: null };
  return {
    sheetNames: [],
    sheet: null,
    columns: [
      { index: 0, header: 'From', sampleValue: '2031-06-10', field: 'checkIn' },
      { index: 1, header: 'To', sampleValue: '2031-06-13', field: 'checkOut' },
      { index: 2, header: '', sampleValue: 'Marta Silva', field: null },
    ],
    ambiguousDate: null,
    ambiguousAmount: null,
    unknownStatuses: [],
    currencies: {},
    rows: rows.map((row, index) => ({ ...ROW_FIELDS, ...amounts, rowNumber: index + 2, ...row })),
    skippedRows: [],
    ...fields,
  };
}
