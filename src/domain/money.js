/** Amounts are integer cents in the app and decimal strings such as `"80.50"` in the API. */
const TYPED_AMOUNT_PATTERN = /^(-?)(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/;

/**
 * Returns the cents in `text`, or `null` unless it is a number with at most 2 decimals. Accepts a
 * point or a comma as decimal separator, and rejects the ambiguous `1,234` and `1.234`.
 */
export function parseAmount(text) {
  const match = TYPED_AMOUNT_PATTERN.exec(text.replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, sign, wholeDigits, fractionDigits = ''] = match;
  const cents = Number(wholeDigits + fractionDigits.padEnd(2, '0'));
  return sign && cents > 0 ? -cents : cents;
}

export function toDecimalString(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
