import { useMemo } from 'react';

import { listCountedReservations } from '../../../domain/reservationList.js';
import { summarizeRevenue } from '../../../domain/revenue.js';
import { listRevenueByUnit, sumRetainedPayments } from '../../../domain/revenueBreakdown.js';
import {
  usePaymentsByReservationId,
  useReservations,
  useUnits,
} from '../../../hooks/useRecords.js';

/** Returns `summarizeRevenue` for `range`, with its `entries` by unit and `retainedCents`. */
export function useRevenue(range) {
  const units = useUnits();
  const reservations = useReservations();
  const paymentsByReservationId = usePaymentsByReservationId();

  return useMemo(() => {
    const countedReservations = listCountedReservations(reservations, range);
    return {
      ...summarizeRevenue(countedReservations),
      entries: listRevenueByUnit(countedReservations, units),
      retainedCents: sumRetainedPayments(countedReservations, paymentsByReservationId),
    };
  }, [units, reservations, paymentsByReservationId, range]);
}
