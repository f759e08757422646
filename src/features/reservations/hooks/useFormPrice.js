import { useWatch } from 'react-hook-form';

import { calculatePrice } from '../formValues.js';

/** Returns the form's current price fields, with the `status` and `bookingSource` they apply to. */
export function useFormPrice() {
  return useWatch({
    compute: (values) => ({
      ...calculatePrice(values),
      status: values.status,
      bookingSource: values.bookingSource,
    }),
  });
}
