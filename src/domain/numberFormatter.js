import { toDecimalString } from './money.js';

const NUMBER_CHARACTERS = /[\d\s\u200e\u200f]/g;

/** Formats numbers as `languageTag` does, and amounts with the symbol of `currency`. */
export function createNumberFormatter({ languageTag, currency }) {
  function createFormat(fractionDigitCount, options) {
    return new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
      numberingSystem: 'latn',
      ...options,
    });
  }

  const moneyFormat = createFormat(2, { style: 'currency', currency });
  const roundedMoneyFormat = createFormat(0, { style: 'currency', currency });
  const percentFormat = createFormat(1, { style: 'percent' });
  const integerFormat = createFormat(0);
  const decimalSeparator = createFormat(1).format(0.5).includes(',') ? ',' : '.';

  return {
    currencySymbol: roundedMoneyFormat.format(0).replace(NUMBER_CHARACTERS, ''),
    /** `€1,280.50` */
    formatMoney: (cents) => moneyFormat.format(cents / 100),
    /** `€1,281` */
    formatRoundedMoney: (cents) => roundedMoneyFormat.format(cents / 100),
    /** `1280.50`: the text of an amount field, which `parseAmount` reads back. */
    formatAmountInput: (cents) => toDecimalString(cents).replace('.', decimalSeparator),
    /** `76.7%` for a `ratio` of 0.767, and a dash for `null`. */
    formatPercent: (ratio) => (ratio === null ? '—' : percentFormat.format(ratio)),
    formatInteger: (value) => integerFormat.format(value),
    /** `1 night`, `3 nights` */
    formatCount: (count, singularNoun, pluralNoun = `${singularNoun}s`) =>
      `${integerFormat.format(count)} ${count === 1 ? singularNoun : pluralNoun}`,
  };
}
