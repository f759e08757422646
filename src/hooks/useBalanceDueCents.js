import { useIsRecordingPayments, usePayments } from './useRecords.js';
import { calculateBalanceCents } from '../domain/payments.js';

/** Returns the unpaid part of `reservation`, or 0 until the owner starts recording payments. */
export function useBalanceDueCents(reservation) {
  const payments = usePayments(reservation.id);
  const isRecordingPayments = useIsRecordingPayments();
  return isRecordingPayments ? calculateBalanceCents(reservation, payments) : 0;
}
