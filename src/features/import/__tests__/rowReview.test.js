import { buildFormatter, buildReservation, buildUnit } from '../../../../test/builders.js';
import { buildImportRow } from '../../../../test/importBuilders.js';
import { describeEntry } from '../describeEntry.js';
import { reviewRows } from '../rowReview.js';
import { INITIAL_CHOICES, matchUnits } from '../unitMatching.js';

const unit = buildUnit();

function buildReview(rowFields, storedFields = [], skippedRows = []) {
  const rows = rowFields.map((fields, index) =>
    buildImportRow({ rowNumber: index + 2, ...fields }),
  );
  return reviewRows({
    rows,
    skippedRows,
    unitMatching: matchUnits(rows, [unit], INITIAL_CHOICES),
    storedReservations: storedFields.map((fields) =>
      buildReservation({ unitId: unit.id, ...fields }),
    ),
  });
}

function listOutcomes(review) {
  return Object.values(review.entries)
    .flat()
    .map((entry) => [entry.row.rowNumber, entry.category, describeEntry(entry, buildFormatter())]);
}

describe('reviewRows', () => {
  test.each([
    [{ guestName: 'MARTA SILVA' }, 'duplicate', 'Already in Stayline as Marta Silva.'],
    [{ guestName: 'Ken' }, 'overlapping', 'Overlaps with Marta Silva (10 – 13 Jun).'],
    [{ checkIn: '2031-06-13', checkOut: '2031-06-15' }, 'new', ''],
    [{ status: 'cancelled', guestName: 'Ken' }, 'new', ''],
    [
      { status: 'cancelled' },
      'new',
      'Marta Silva still holds these nights in Stayline. Importing doesn’t cancel that.',
    ],
    [{ unitName: 'Loft' }, 'new', ''],
    [{ unitName: 'Loft', importedUnitId: unit.id }, 'duplicate', 'You imported this row before.'],
    [{ roomCount: 2 }, 'skipped', 'Booked 2 rooms, so it needs 2 units.'],
    [{ checkIn: null, problem: { message: 'No date.' } }, 'unreadable', 'No date.'],
  ])('classifies %j beside a stored reservation as %s', (fields, category, message) => {
    expect(listOutcomes(buildReview([fields], [{}]))).toEqual([[2, category, message]]);
  });

  test('compares each row with the earlier rows', () => {
    expect(listOutcomes(buildReview([{}, {}, { guestName: 'Ken' }]))).toEqual([
      [2, 'new', ''],
      [3, 'duplicate', 'Same as row 2.'],
      [4, 'overlapping', 'Overlaps with Marta Silva (10 – 13 Jun). See row 2.'],
    ]);
  });

  test('matches a calendar feed’s reservation by its dates', () => {
    const stored = { guestName: '', bookingSource: 'airbnb', calendarFeedId: 'feed-1' };

    expect(listOutcomes(buildReview([{}], [stored]))).toEqual([
      [2, 'duplicate', 'Already in Stayline as Airbnb guest.'],
    ]);
  });

  test('imports a rebooking of a cancelled reservation', () => {
    expect(buildReview([{}], [{ status: 'cancelled' }]).reservations).toHaveLength(1);
  });

  test('keeps equal cancelled rows', () => {
    const cancelled = { status: 'cancelled' };

    expect(buildReview([cancelled, cancelled]).reservations).toHaveLength(2);
  });

  test('reports rows that are not reservations', () => {
    const review = buildReview([], [], [{ rowNumber: 9, reason: 'sum', text: 'Total' }]);

    expect(listOutcomes(review)).toEqual([[9, 'skipped', 'A sum of other rows.']]);
  });

  test('notes a missing name and an unrecognized value', () => {
    const review = buildReview([{ guestName: null, unrecognizedValues: ['Adults: 2+1'] }]);

    expect(listOutcomes(review)).toEqual([
      [2, 'new', 'The file has no name for this guest. “Adults: 2+1” goes in the description.'],
    ]);
  });

  test('adds only the units that a new row uses', () => {
    const { newUnits } = buildReview([{ unitName: 'Loft' }, { unitName: 'Shed', roomCount: 2 }]);

    expect(newUnits.map(({ name }) => name)).toEqual(['Loft']);
  });
});
