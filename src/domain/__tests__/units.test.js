import { buildUnit } from '../../../test/builders.js';
import { findLeastUsedColor, findUnitByName, getNextSortOrder } from '../units.js';

test('findLeastUsedColor returns the first colour that is used least', () => {
  const units = [buildUnit({ color: '#0f766e' }), buildUnit({ color: '#c2410c' })];

  expect(findLeastUsedColor(units)).toBe('#2563eb');
});

test('findUnitByName ignores case and surrounding spaces', () => {
  const unit = buildUnit({ name: 'Sea View' });

  expect(findUnitByName([unit], ' SEA VIEW ')).toBe(unit);
});

test('getNextSortOrder follows the highest sortOrder', () => {
  expect(getNextSortOrder([buildUnit({ sortOrder: 7 }), buildUnit({ sortOrder: 2 })])).toBe(8);
});
