import { expectsGuest } from './reservations.js';

export const PAYMENT_METHOD_LABELS = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Bank transfer',
  platform: 'Platform payout',
  other: 'Other',
};

export const PAYMENT_DEFAULTS = { paymentMethod: null, deletedAt: null };

/** Refunds have a negative `amountCents`. */
export function sumPayments(payments = []) {
  return payments.reduce((sum, payment) => sum + payment.amountCents, 0);
}

/** Returns what the guest still owes: negative when overpaid, 0 when no guest is expected. */
export function calculateBalanceCents(reservation, payments) {
  return expectsGuest(reservation) ? reservation.totalCents - sumPayments(payments) : 0;
}
