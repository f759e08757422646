import { buildUnit } from '../../../../test/builders.js';
import { buildImportRow } from '../../../../test/importBuilders.js';
import { INITIAL_CHOICES, matchUnits } from '../unitMatching.js';

function matchLabels(labels, existingUnits = [], choices = {}) {
  const rows = labels.map((unitName) => buildImportRow({ unitName }));
  const { matches } = matchUnits(rows, existingUnits, { ...INITIAL_CHOICES, ...choices });
  return matches.map(({ unit }) => unit);
}

describe('matchUnits', () => {
  test.each(['MÖWE', 'Mowe', 'Möwe (100 - 90000001)'])('matches %s to the unit Möwe', (label) => {
    const unit = buildUnit({ name: 'Möwe' });

    expect(matchLabels([label], [unit])).toEqual([unit]);
  });

  test('matches a label to the unit that an earlier import put its rows in', () => {
    const unit = buildUnit({ name: 'Loft' });
    const rows = [
      buildImportRow({ unitName: 'Double Room' }),
      buildImportRow({ unitName: 'Double Room', importedUnitId: unit.id }),
    ];

    expect(matchUnits(rows, [unit], INITIAL_CHOICES).listRowUnits(rows[0])).toEqual([unit]);
  });

  test('drafts new units with unused colours after the existing ones', () => {
    expect(matchLabels(['Loft', 'Sea View'], [buildUnit()])).toMatchObject([
      { name: 'Loft', color: '#2563eb', sortOrder: 1, isNew: true },
      { name: 'Sea View', color: '#c2410c', sortOrder: 2, isNew: true },
    ]);
  });

  test('drafts one unit for labels that differ only in case', () => {
    const [firstUnit, secondUnit] = matchLabels(['Loft', 'LOFT']);

    expect(secondUnit).toBe(firstUnit);
  });

  test('shortens long labels to distinct names', () => {
    const title = 'Sunny apartment with a terrace by the old harbour';

    expect(matchLabels([`${title} A`, `${title} B`]).map(({ name }) => name)).toEqual([
      'Sunny apartment with a terrace by the ol',
      'Sunny apartment with a terrace by the 2',
    ]);
  });

  test('does not guess a unit for rows without a label', () => {
    expect(matchLabels([null], [buildUnit()])).toEqual([undefined]);
  });

  test('prefers the owner’s choice to the suggestion', () => {
    const unit = buildUnit();
    const nameByLabel = new Map().set('Loft', 'Garden Villa').set('Shed', null);

    expect(matchLabels(['Loft', 'Shed'], [unit], { nameByLabel })).toEqual([unit, null]);
  });

  test.each([
    [2, ['Double Room', 'Family Room']],
    [1, ['Double Room, Family Room']],
  ])('reads a comma in a row of %d rooms as %j', (roomCount, expectedNames) => {
    const row = buildImportRow({ unitName: 'Double Room, Family Room', roomCount });

    const units = matchUnits([row], [], INITIAL_CHOICES).listRowUnits(row);

    expect(units.map(({ name }) => name)).toEqual(expectedNames);
  });
});
