import { buildSlicePath, findSliceAtPoint, listAxisTicks, listSlices } from '../chartGeometry.js';

const slices = listSlices([
  { key: 'large', share: 0.75 },
  { key: 'small', share: 0.25 },
  { key: 'empty', share: 0 },
]);

test('entries with a share divide the circle', () => {
  expect(slices).toMatchObject([
    { key: 'large', startAngle: 0, endAngle: 0.75 },
    { key: 'small', startAngle: 0.75, endAngle: 1 },
  ]);
});

test.each([
  [{ x: 1, y: -90 }, 'large'],
  [{ x: -90, y: 1 }, 'large'],
  [{ x: -90, y: -1 }, 'small'],
  [{ x: -1, y: -90 }, 'small'],
  [{ x: 10, y: 10 }, undefined],
])('the point %j is on the slice %s', (point, expectedKey) => {
  expect(findSliceAtPoint(slices, point, 60)?.key).toBe(expectedKey);
});

test('a single slice is a closed ring', () => {
  const [slice] = listSlices([{ share: 1 }]);

  expect(buildSlicePath(slice, 10)).toBe(
    'M 0.00 -10.00 A 10 10 0 0 1 0.00 10.00 A 10 10 0 0 1 -0.00 -10.00',
  );
});

test.each([
  [0, [0, 100]],
  [24_000, [0, 10_000, 20_000, 30_000]],
  [40_000, [0, 10_000, 20_000, 30_000, 40_000]],
  [40_001, [0, 20_000, 40_000, 60_000]],
])('an axis up to %d cents has the ticks %j', (maxCents, expectedTicks) => {
  expect(listAxisTicks(maxCents)).toEqual(expectedTicks);
});
