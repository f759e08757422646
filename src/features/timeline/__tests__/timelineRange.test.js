import { getPeriodRange, widenRange } from '../timelineRange.js';

const RANGE = { start: '2031-03-10', end: '2031-09-10' };

test.each([
  ['pm3', '2031-03-10', '2031-09-10'],
  ['pm6', '2030-12-10', '2031-12-10'],
  ['thisYear', '2031-01-01', '2031-12-31'],
])('the period %s runs from %s to %s', (period, start, end) => {
  expect(getPeriodRange(period, '2031-06-10')).toEqual({ start, end });
});

test.each([
  ['2031-09-10', '2031-03-10', '2031-09-10'],
  ['2041-06-10', '2031-03-10', '2041-07-31'],
  ['2030-01-15', '2029-12-01', '2031-09-10'],
  ['2199-12-20', '2031-03-10', '2199-12-31'],
])('widening to %s gives %s to %s', (date, start, end) => {
  expect(widenRange(RANGE, date)).toEqual({ start, end });
});
