import { getMountedRange, listMountedDates } from '../windowing.js';

const RANGE = { start: '2031-06-01', end: '2031-06-30' };

test.each([
  [400, '2031-06-09', '2031-06-21'],
  [439, '2031-06-09', '2031-06-21'],
  [440, '2031-06-10', '2031-06-22'],
])('at offset %d the dates from %s to %s are mounted', (offsetX, start, end) => {
  expect(getMountedRange(offsetX, 280, 80, RANGE)).toEqual({ start, end });
});

test('a date that enters the range takes the key of the date that leaves it', () => {
  const [leaving, ...remaining] = listMountedDates({ start: '2031-06-10', end: '2031-06-12' });

  const mountedDates = listMountedDates({ start: '2031-06-11', end: '2031-06-13' });

  expect(mountedDates).toEqual([...remaining, { date: '2031-06-13', key: leaving.key }]);
});
