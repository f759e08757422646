import { z } from 'zod';

import { calculatePrice } from './formValues.js';
import { countNights } from '../../domain/dates.js';
import { createTextSchema, optionalAmountSchema } from '../../domain/fieldSchemas.js';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_GUEST_NAME_LENGTH,
  MAX_NIGHT_COUNT,
  MAX_PHONE_LENGTH,
} from '../../domain/limits.js';

/** Validates the text of an amount field and leaves it as text, for `calculatePrice`. */
const amountTextSchema = z.string().superRefine((text, context) => {
  const { error } = optionalAmountSchema.safeParse(text);
  if (error) {
    context.addIssue({ code: 'custom', message: error.issues[0].message });
  }
});

const optionalEmailSchema = createTextSchema(MAX_EMAIL_LENGTH).refine(
  (text) => text === '' || z.regexes.email.test(text),
  'Enter an address like name@example.com.',
);

function findDateProblem({ checkIn, checkOut }) {
  if (!checkIn || !checkOut) {
    return 'Choose the check-in and check-out dates.';
  }
  if (checkOut <= checkIn) {
    return 'Check-out must be after check-in.';
  }
  return countNights(checkIn, checkOut) > MAX_NIGHT_COUNT
    ? `A stay can be at most ${MAX_NIGHT_COUNT} nights.`
    : null;
}

function validateDates(values, context) {
  const message = findDateProblem(values);
  if (message) {
    context.addIssue({ code: 'custom', path: ['checkOut'], message });
  }
}

function toReservationFields(values) {
  const { nightlyFee, agreedPrice, ...fields } = values;
  return { ...fields, ...calculatePrice(values) };
}

/** Validates the form values and converts them to the fields of a reservation. */
export function createReservationSchema({ unitsById, isGuestNameRequired }) {
  const commonFields = {
    unitId: z
      .string()
      .nullable()
      .refine((unitId) => unitsById.has(unitId), 'Choose a unit.'),
    checkIn: z.string().nullable(),
    checkOut: z.string().nullable(),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  };
  const blockSchema = z
    .object({ ...commonFields, status: z.literal('blocked'), adults: z.number() })
    .superRefine(validateDates);
  const guestSchema = z
    .object({
      ...commonFields,
      status: z.enum(['confirmed', 'tentative', 'cancelled']),
      guestName: createTextSchema(MAX_GUEST_NAME_LENGTH).refine(
        (name) => name !== '' || !isGuestNameRequired,
        'Enter the guest’s name.',
      ),
      adults: z.number(),
      children: z.number(),
      nightlyFee: amountTextSchema,
      notifyCheckIn: z.boolean(),
      notifyCheckOut: z.boolean(),
      guestPhone: createTextSchema(MAX_PHONE_LENGTH),
      guestEmail: optionalEmailSchema,
      bookingSource: z.string(),
      agreedPrice: amountTextSchema.nullable(),
      priceAdjustmentCents: z.number(),
    })
    .superRefine(validateDates)
    .refine((values) => calculatePrice(values).totalCents >= 0, {
      path: ['agreedPrice'],
      message: 'The total can’t be below zero.',
    })
    .transform(toReservationFields);
  return z.discriminatedUnion('status', [blockSchema, guestSchema]);
}
