import { z } from 'zod';

import { createTextSchema, optionalAmountSchema } from '../../domain/fieldSchemas.js';
import { MAX_UNIT_NAME_LENGTH } from '../../domain/limits.js';
import { findUnitByName } from '../../domain/units.js';

export function toUnitFormValues(unit, formatAmountInput) {
  const feeCents = unit.defaultNightlyFeeCents;
  return {
    name: unit.name,
    color: unit.color,
    defaultNightlyFee: feeCents === null ? '' : formatAmountInput(feeCents),
    maxGuestCount: unit.maxGuestCount ?? 0,
  };
}

/** Validates the form values against `otherUnits` and converts them to the fields of a unit. */
export function createUnitSchema(otherUnits) {
  return z
    .object({
      name: createTextSchema(MAX_UNIT_NAME_LENGTH)
        .min(1, 'Enter a name.')
        .refine((name) => !findUnitByName(otherUnits, name), 'Another unit already has this name.'),
      color: z.string(),
      defaultNightlyFee: optionalAmountSchema,
      maxGuestCount: z.number(),
    })
    .transform(({ name, color, defaultNightlyFee, maxGuestCount }) => ({
      name,
      color,
      defaultNightlyFeeCents: defaultNightlyFee,
      maxGuestCount: maxGuestCount === 0 ? null : maxGuestCount,
    }));
}
