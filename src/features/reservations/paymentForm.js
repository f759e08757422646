import { z } from 'zod';

import { optionalAmountSchema } from '../../domain/fieldSchemas.js';

/** The decimal keypad has no minus key, so the sign of the amount is the field `isRefund`. */
export function toPaymentFormValues(payment, formatAmountInput) {
  const { amountCents, paymentDate, paymentMethod } = payment;
  return {
    isRefund: amountCents < 0,
    amount: amountCents === 0 ? '' : formatAmountInput(Math.abs(amountCents)),
    paymentDate,
    paymentMethod,
  };
}

/** Validates the form values and converts them to the fields of a payment. */
export const paymentSchema = z
  .object({
    isRefund: z.boolean(),
    amount: optionalAmountSchema.refine((cents) => cents > 0, 'Enter an amount above zero.'),
    paymentDate: z.string(),
    paymentMethod: z.string().nullable(),
  })
  .transform(({ isRefund, amount, ...fields }) => ({
    ...fields,
    amountCents: isRefund ? -amount : amount,
  }));
