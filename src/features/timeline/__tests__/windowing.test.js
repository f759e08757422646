import { advanceMountedRange, getRequiredRange, listMountedDates } from '../windowing.js';

const RANGE = { start: '2031-06-01', end: '2031-06-30' };

test.each([
  [400, '2031-06-09', '2031-06-21'],
  [439, '2031-06-09', '2031-06-21'],
  [440, '2031-06-10', '2031-06-22'],
])('at offset %d the dates from %s to %s are required', (offsetX, start, end) => {
  expect(getRequiredRange(offsetX, 280, 80, RANGE)).toEqual({ start, end });
});

describe('advanceMountedRange', () => {
  const state = {
    range: { start: '2031-01-01', end: '2031-07-10' },
    mountedRange: { start: '2031-06-01', end: '2031-06-14' },
  };

  test('keeps the mounted range while it covers the required one', () => {
    const requiredRange = { start: '2031-06-05', end: '2031-06-14' };

    expect(advanceMountedRange(state, requiredRange, 1)).toBe(state.mountedRange);
  });

  test.each([
    [0, '2031-06-06', '2031-06-15', { start: '2031-06-06', end: '2031-06-15' }],
    [1, '2031-06-06', '2031-06-15', { start: '2031-06-06', end: '2031-07-06' }],
    [1, '2031-06-21', '2031-06-30', { start: '2031-06-21', end: '2031-07-10' }],
    [-1, '2031-05-31', '2031-06-09', { start: '2031-05-10', end: '2031-06-09' }],
  ])('with fastDirection=%d, %s to %s becomes %j', (fastDirection, start, end, expectedRange) => {
    expect(advanceMountedRange(state, { start, end }, fastDirection)).toEqual(expectedRange);
  });
});

test('a date that enters the range takes the key of the date that leaves it', () => {
  const [leaving, ...remaining] = listMountedDates({ start: '2031-06-10', end: '2031-06-12' });

  const mountedDates = listMountedDates({ start: '2031-06-11', end: '2031-06-13' });

  expect(mountedDates).toEqual([...remaining, { date: '2031-06-13', key: leaving.key }]);
});
