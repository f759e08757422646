import { normalizeSearchText } from '../text.js';

test.each([
  ['José', 'jose'],
  ['Işık', 'isik'],
  ['İPEK', 'ipek'],
  ['Søren Weiß', 'soren weiss'],
  ['Łukasz', 'lukasz'],
  ['O’Brien', "o'brien"],
])('normalizeSearchText turns %s into %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
