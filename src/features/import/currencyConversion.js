/** An answer about a currency is `{ mode: 'convert' | 'keep' | 'omit', rateText }`. */
const RATE_PATTERN = /^\d{0,6}([.,]\d{0,8})?$/;

export function listForeignCurrencies(preview, ownerCurrency) {
  const currencies = Object.keys(preview.currencies);
  return currencies.filter((currency) => !preview.currencies[currency].includes(ownerCurrency));
}

/** Returns `null` unless `rateText` is a number above zero. */
export function parseRate(rateText = '') {
  const text = rateText.trim();
  return (RATE_PATTERN.test(text) && Number(text.replace(',', '.'))) || null;
}

export function isAnswerComplete(answer) {
  return answer?.mode === 'convert' ? parseRate(answer.rateText) !== null : answer !== undefined;
}

/** A converted row loses its nightly fee, which the server then derives from the total. */
export function applyCurrencyAnswer(row, answer) {
  if (answer === undefined || answer.mode === 'keep') {
    return row;
  }
  const rate = answer.mode === 'convert' ? parseRate(answer.rateText) : null;
  const convertCents = (cents) =>
    cents === null || rate === null ? null : Math.round(cents * rate);
  return {
    ...row,
    totalCents: convertCents(row.totalCents),
    paidCents: convertCents(row.paidCents),
    nightlyFeeCents: null,
  };
}
