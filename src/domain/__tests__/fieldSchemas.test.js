import { createTextSchema, optionalAmountSchema } from '../fieldSchemas.js';

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

test.each([
  ['80,50', 8050],
  [' ', null],
])('optionalAmountSchema converts %j to %j', (text, expectedCents) => {
  expect(optionalAmountSchema.parse(text)).toBe(expectedCents);
});

test.each([
  ['eighty', 'Enter an amount like 80 or 80.50.'],
  ['-1', 'The amount can’t be negative.'],
  ['100000000', 'The amount can be at most 99,999,999.99.'],
])('optionalAmountSchema rejects %j', (text, expectedMessage) => {
  expect(getErrorMessage(optionalAmountSchema, text)).toBe(expectedMessage);
});

test('createTextSchema counts an emoji as one character, as the server does', () => {
  expect(createTextSchema(2).parse('🏠🏠')).toBe('🏠🏠');
});

test.each([
  ['abcd', 'Use at most 3 characters.'],
  ['a\0', 'This has a hidden character. Type it again.'],
])('createTextSchema(3) rejects %j', (text, expectedMessage) => {
  expect(getErrorMessage(createTextSchema(3), text)).toBe(expectedMessage);
});
