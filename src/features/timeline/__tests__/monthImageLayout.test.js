import { getMonthImageLayout, paginateUnits } from '../monthImageLayout.js';

test.each([
  [8, { width: 2880, height: 1208 }],
  [50, { width: 1888, height: 4096 }],
])('the image of %d units has %j pixels', (unitCount, expectedSize) => {
  expect(getMonthImageLayout('2031-07', unitCount).pixelSize).toEqual(expectedSize);
});

test.each([
  [50, [50]],
  [51, [26, 25]],
  [120, [40, 40, 40]],
])('%d units give pages of %j', (length, expectedPageSizes) => {
  expect(paginateUnits(Array.from({ length })).map((page) => page.length)).toEqual(
    expectedPageSizes,
  );
});
