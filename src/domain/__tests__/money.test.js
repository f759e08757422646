import { parseAmount, toDecimalString } from '../money.js';

test.each([
  ['80', 8000],
  ['80.50', 8050],
  ['80,50', 8050],
  ['80.5', 8050],
  ['80.', 8000],
  [',5', 50],
  ['1 280,50', 128050],
  ['19.99', 1999],
  ['-12.30', -1230],
  ['-0', 0],
])('parseAmount reads %j as %i cents', (text, expectedCents) => {
  expect(parseAmount(text)).toBe(expectedCents);
});

test.each(['', '.', '-', 'abc', '1,234', '1.234,50', '1e3'])('parseAmount rejects %j', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test.each([
  [0, '0.00'],
  [5, '0.05'],
  [-1230, '-12.30'],
  [9_999_999_999, '99999999.99'],
])('toDecimalString writes %i cents as %s', (cents, expectedText) => {
  expect(toDecimalString(cents)).toBe(expectedText);
});
