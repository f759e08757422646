import { buildFormatter } from '../../../test/builders.js';

test.each([
  ['en-GB', '2031-06-07', '2031-06-11', '7 – 11 Jun'],
  ['de-DE', '2031-06-28', '2031-07-02', '28 Jun – 2 Jul'],
  ['en-GB', '2030-06-07', '2030-06-11', '7 – 11 Jun 2030'],
  ['en-GB', '2031-12-30', '2032-01-02', '30 Dec 2031 – 2 Jan 2032'],
  ['en-GB', '2031-06-07', '2031-06-07', '7 Jun'],
  ['en-US', '2031-06-07', '2031-06-11', 'Jun 7 – 11'],
  ['en-US', '2030-06-28', '2030-07-02', 'Jun 28 – Jul 2, 2030'],
])('in %s, %s to %s reads %s', (languageTag, start, end, expectedText) => {
  expect(buildFormatter({ languageTag }).formatDateRange(start, end)).toBe(expectedText);
});

test('formatLongDateRange spells the range out for screen readers', () => {
  expect(buildFormatter().formatLongDateRange('2031-06-07', '2031-06-11')).toBe('7 to 11 June');
});

test.each([
  ['en-US', '€1,280.50'],
  ['de-DE', '1.280,50\u00a0€'],
])('euros stay euros on a %s phone', (languageTag, expectedText) => {
  expect(buildFormatter({ languageTag, currency: 'EUR' }).formatMoney(128050)).toBe(expectedText);
});

test('currencySymbol has no digits or spaces', () => {
  expect(buildFormatter({ languageTag: 'de-DE', currency: 'EUR' }).currencySymbol).toBe('€');
});

test('formatAmountInput uses the decimal separator of the phone', () => {
  expect(buildFormatter({ languageTag: 'de-DE' }).formatAmountInput(128050)).toBe('1280,50');
});

test.each([
  [0.1, '10.0%'],
  [23 / 30, '76.7%'],
  [null, '—'],
])('formatPercent writes %s as %s', (ratio, expectedText) => {
  expect(buildFormatter().formatPercent(ratio)).toBe(expectedText);
});

test.each([
  [1, '1 night'],
  [1200, '1,200 nights'],
])('formatCount writes %i as %s', (count, expectedText) => {
  expect(buildFormatter().formatCount(count, 'night')).toBe(expectedText);
});
