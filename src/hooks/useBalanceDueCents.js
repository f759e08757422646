import { usePaymentsByReservationId } from './useRecords.js';
import { calculateBalanceCents } from '../domain/payments.js';

/** Returns the unpaid part of `reservation`, or 0 until the owner starts recording payments. */
export function useBalanceDueCents(reservation) {
  const paymentsByReservationId = usePaymentsByReservationId();
  return paymentsByReservationId.size === 0
    ? 0
    : calculateBalanceCents(reservation, paymentsByReservationId.get(reservation.id));
}
