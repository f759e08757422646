import {
  addDays,
  addMonths,
  countNights,
  getMonthRange,
  getWeekday,
  listMonthWeeks,
  shiftMonth,
} from '../dates.js';

test('countNights counts 10 to 13 June as 3 nights', () => {
  expect(countNights('2031-06-10', '2031-06-13')).toBe(3);
});

test('addDays crosses a leap day', () => {
  expect(addDays('2032-02-28', 2)).toBe('2032-03-01');
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2031-05-31', -3)).toBe('2031-02-28');
});

test('shiftMonth crosses a year boundary', () => {
  expect(shiftMonth('2031-12', 1)).toBe('2032-01');
});

test('getMonthRange ends on 29 February in a leap year', () => {
  expect(getMonthRange('2032-02')).toEqual({ start: '2032-02-01', end: '2032-02-29' });
});

test.each([
  ['2031-06-01', 0],
  ['1969-12-27', 6],
])('getWeekday of %s is %i', (date, expectedWeekday) => {
  expect(getWeekday(date)).toBe(expectedWeekday);
});

test('listMonthWeeks pads the first week up to the first of the month', () => {
  const [firstWeek] = listMonthWeeks('2031-06', 1);

  expect(firstWeek).toEqual([null, null, null, null, null, null, '2031-06-01']);
});

test('listMonthWeeks starts weeks on the given weekday', () => {
  const firstDates = listMonthWeeks('2031-06', 0).map((week) => week[0]);

  expect(firstDates).toEqual([
    '2031-06-01',
    '2031-06-08',
    '2031-06-15',
    '2031-06-22',
    '2031-06-29',
  ]);
});
