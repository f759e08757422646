import { evaluateInTimeZone } from '../../../test/evaluateInTimeZone.js';

test.each([
  ['2031-10-26', '2031-10-27'],
  ['2031-03-30', '2031-03-31'],
])('%s to %s is one night in Europe/Paris', (checkIn, checkOut) => {
  const nightCount = evaluateInTimeZone({
    timeZone: 'Europe/Paris',
    modulePath: 'src/domain/dates.js',
    expression: `module.countNights('${checkIn}', '${checkOut}')`,
  });

  expect(nightCount).toBe(1);
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  test('2031-09-11 shows as 11 September', () => {
    const text = evaluateInTimeZone({
      timeZone,
      modulePath: 'src/domain/dateFormatter.js',
      expression: `module
        .createDateFormatter({ languageTag: 'en-GB', currentYear: 2031 })
        .formatLongDate('2031-09-11')`,
    });

    expect(text).toBe('Thursday, 11 September');
  });

  test('addMonths keeps the day across a daylight-saving change', () => {
    const date = evaluateInTimeZone({
      timeZone,
      modulePath: 'src/domain/dates.js',
      expression: `module.addMonths('2031-09-01', 3)`,
    });

    expect(date).toBe('2031-12-01');
  });
});

test.each([
  ['America/Los_Angeles', '2031-09-11'],
  ['Pacific/Auckland', '2031-09-12'],
])('fromLocalInstant gives the local date in %s', (timeZone, expectedDate) => {
  const date = evaluateInTimeZone({
    timeZone,
    modulePath: 'src/domain/dates.js',
    expression: `module.fromLocalInstant(new Date('2031-09-11T20:00:00Z'))`,
  });

  expect(date).toBe(expectedDate);
});
