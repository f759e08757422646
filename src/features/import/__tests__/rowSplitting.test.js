import { buildUnit } from '../../../../test/builders.js';
import { buildImportRow } from '../../../../test/importBuilders.js';
import { splitRow } from '../rowSplitting.js';

describe('splitRow', () => {
  test('divides guests and amounts without a remainder', () => {
    const row = buildImportRow({ adults: 5, children: 1, totalCents: 10_000, paidCents: 2 });

    expect(splitRow(row, [buildUnit(), buildUnit(), buildUnit()])).toMatchObject([
      { adults: 2, children: 1, totalCents: 3_334, paidCents: 1 },
      { adults: 2, children: 0, totalCents: 3_333, paidCents: 1 },
      { adults: 1, children: 0, totalCents: 3_333, paidCents: null },
    ]);
  });

  test('fills in the required values that the file lacks', () => {
    const absentFields = { guestName: null, adults: null, children: null, totalCents: null };
    const row = buildImportRow({ ...absentFields, bookingSource: 'vrbo' });

    expect(splitRow(row, [buildUnit()])).toMatchObject([
      { guestName: 'Vrbo guest', adults: 1, children: 0, totalCents: 0 },
    ]);
  });

  test('uses the guest column of a block as its description', () => {
    const row = buildImportRow({ status: 'blocked', guestName: 'Roof repair' });

    expect(splitRow(row, [buildUnit()])[0].description).toBe('Roof repair');
  });
});
