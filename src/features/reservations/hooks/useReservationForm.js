import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useUnitsById } from '../../../hooks/useRecords.js';
import { toFormErrors, toFormValues } from '../formValues.js';
import { createReservationSchema } from '../reservationSchema.js';

/**
 * Fields that the owner has not edited follow `reservation`, so saving never undoes what another
 * device or a calendar feed changed while the form was open.
 */
export function useReservationForm({ reservation, rejection }) {
  const { formatAmountInput } = useFormatter();
  const unitsById = useUnitsById();
  const isGuestNameRequired = !reservation.calendarFeedId;
  const resolver = useMemo(
    () => zodResolver(createReservationSchema({ unitsById, isGuestNameRequired })),
    [unitsById, isGuestNameRequired],
  );
  const errors = useMemo(() => rejection && toFormErrors(rejection.error.fields), [rejection]);

  return useForm({
    values: toFormValues(reservation, formatAmountInput),
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    resolver,
    errors,
  });
}
