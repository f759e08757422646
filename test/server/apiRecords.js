import { toDecimalString } from '../../src/domain/money.js';

/** Converts an app record to the API's format: each `xCents` becomes the decimal string `x`. */
export function toApiRecord(record) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) =>
      name.endsWith('Cents')
        ? [name.replace(/Cents$/, ''), value === null ? null : toDecimalString(value)]
        : [name, value],
    ),
  );
}
