import { createFeedbackLimiter, getBoundaryKind } from '../boundaries.js';

test.each([
  ['2031-06-10', '2031-06-11', 'day'],
  ['2031-07-01', '2031-06-30', 'month'],
  ['2031-12-31', '2032-01-01', 'year'],
])('the largest boundary between %s and %s is a %s', (firstDate, secondDate, expectedKind) => {
  expect(getBoundaryKind(firstDate, secondDate)).toBe(expectedKind);
});

test.each([
  ['day', 16, 'day', false],
  ['day', 80, 'day', true],
  ['month', 16, 'day', true],
  ['year', 16, 'month', true],
  ['day', 100, 'month', false],
])(
  'a %s boundary %d ms after a %s boundary plays: %s',
  (kind, elapsedMs, previousKind, expected) => {
    const shouldPlay = createFeedbackLimiter();
    shouldPlay(previousKind, 1000);

    expect(shouldPlay(kind, 1000 + elapsedMs)).toBe(expected);
  },
);
