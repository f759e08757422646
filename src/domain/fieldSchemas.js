import { z } from 'zod';

import { MAX_AMOUNT_CENTS } from './limits.js';
import { parseAmount } from './money.js';

/** Trimmed text of at most `maxLength` characters. PostgreSQL cannot store U+0000. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !text.includes('\0'), 'This has a hidden character. Type it again.');
}

const centsSchema = z
  .number('Enter an amount like 80 or 80.50.')
  .min(0, 'The amount can’t be negative.')
  .max(MAX_AMOUNT_CENTS, 'The amount can be at most 99,999,999.99.');

/** Converts the text of an amount field to cents, and an empty field to `null`. */
export const optionalAmountSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : (parseAmount(text) ?? NaN)))
  .pipe(centsSchema.nullable());
