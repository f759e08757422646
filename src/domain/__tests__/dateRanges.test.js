import { buildFormatter } from '../../../test/builders.js';
import { describeRange, getRangePresets, shiftRange } from '../dateRanges.js';

test('last month in January is December of the previous year', () => {
  expect(getRangePresets('2031-01-31').lastMonth.range).toEqual({
    start: '2030-12-01',
    end: '2030-12-31',
  });
});

test.each([
  ['a month', ['2032-01-01', '2032-01-31'], 1, ['2032-02-01', '2032-02-29']],
  ['a year', ['2032-01-01', '2032-12-31'], -1, ['2031-01-01', '2031-12-31']],
  ['a week', ['2031-06-23', '2031-06-29'], 1, ['2031-06-30', '2031-07-06']],
  ['the first supported month', ['1970-01-01', '1970-01-31'], -1, ['1970-01-01', '1970-01-31']],
])('shifting %s %j by %d gives %j', (_name, [start, end], direction, expectedDates) => {
  expect(Object.values(shiftRange({ start, end }, direction))).toEqual(expectedDates);
});

test.each([
  [null, 'All dates'],
  [{ start: '2031-06-01', end: '2031-06-30' }, 'June 2031'],
  [{ start: '2031-01-01', end: '2031-12-31' }, '2031'],
  [{ start: '2031-06-01', end: '2031-06-29' }, '1 – 29 Jun'],
])('the range %j is described as "%s"', (range, expectedText) => {
  expect(describeRange(range, buildFormatter())).toBe(expectedText);
});
