import { buildImportRow } from '../../../../test/importBuilders.js';
import { applyCurrencyAnswer, listForeignCurrencies, parseRate } from '../currencyConversion.js';

describe('listForeignCurrencies', () => {
  test('omits a symbol that can stand for the owner’s currency', () => {
    const currencies = { $: ['USD', 'CAD'], USD: ['USD'] };

    expect(listForeignCurrencies({ currencies }, 'CAD')).toEqual(['USD']);
  });
});

describe('parseRate', () => {
  test.each([
    ['0,92', 0.92],
    [' 34.125 ', 34.125],
    ['', null],
    ['.', null],
    ['0', null],
    ['-1', null],
    ['1e3', null],
  ])('reads "%s" as %s', (text, expectedRate) => {
    expect(parseRate(text)).toBe(expectedRate);
  });
});

describe('applyCurrencyAnswer', () => {
  test.each([
    ['keep', { totalCents: 48_503, paidCents: 10_000, nightlyFeeCents: 9_700 }],
    ['convert', { totalCents: 44_623, paidCents: 9_200, nightlyFeeCents: null }],
    ['omit', { totalCents: null, paidCents: null, nightlyFeeCents: null }],
  ])('applies the mode %s', (mode, expectedAmounts) => {
    const row = buildImportRow({ totalCents: 48_503, paidCents: 10_000, nightlyFeeCents: 9_700 });

    expect(applyCurrencyAnswer(row, { mode, rateText: '0.92' })).toMatchObject(expectedAmounts);
  });
});
