import { useMemo } from 'react';

import { listCountedReservations } from '../../../domain/reservationList.js';
import { summarizeRevenue } from '../../../domain/revenue.js';
import { listRevenueByUnit } from '../../../domain/revenueBreakdown.js';
import { useReservations, useRetainedCents, useUnits } from '../../../hooks/useRecords.js';

/** Returns `summarizeRevenue` for `range`, with its `entries` by unit and `retainedCents`. */
export function useRevenue(range) {
  const units = useUnits();
  const reservations = useReservations();
  const countedReservations = useMemo(
    () => listCountedReservations(reservations, range),
    [reservations, range],
  );
  const retainedCents = useRetainedCents(countedReservations);

  return useMemo(
    () => ({
      ...summarizeRevenue(countedReservations),
      entries: listRevenueByUnit(countedReservations, units),
      retainedCents,
    }),
    [units, countedReservations, retainedCents],
  );
}
