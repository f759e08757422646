/** The lines of a reservation's account, which the form and the confirmation both show. */
import { calculateBalanceCents, PAYMENT_METHOD_LABELS, sumPayments } from './payments.js';

/** Returns `{ label, amountCents }` for the nights, and for an adjustment of their price. */
export function listPriceLines({ nights, nightlyFeeCents, priceAdjustmentCents }, formatter) {
  const nightsText = formatter.formatCount(nights, 'night');
  if (nightlyFeeCents === 0 && priceAdjustmentCents > 0) {
    return [{ label: `${nightsText}, agreed price`, amountCents: priceAdjustmentCents }];
  }
  const nightsLine = {
    label: `${nightsText} × ${formatter.formatMoney(nightlyFeeCents)}`,
    amountCents: nights * nightlyFeeCents,
  };
  const adjustmentLine = {
    label: priceAdjustmentCents < 0 ? 'Discount' : 'Extras',
    amountCents: priceAdjustmentCents,
  };
  return priceAdjustmentCents === 0 ? [nightsLine] : [nightsLine, adjustmentLine];
}

export function getPaymentLine({ amountCents, paymentDate, paymentMethod }, formatter) {
  return {
    label: amountCents < 0 ? 'Refund' : 'Payment',
    detail: [formatter.formatDate(paymentDate), PAYMENT_METHOD_LABELS[paymentMethod]]
      .filter(Boolean)
      .join(' · '),
    amountCents,
  };
}

/** Returns the closing `{ label, amountCents, isSettled }` of `reservation` after `payments`. */
export function getBalanceLine(reservation, payments) {
  if (reservation.status === 'cancelled') {
    return {
      label: 'Kept after cancellation',
      amountCents: sumPayments(payments),
      isSettled: true,
    };
  }
  const balanceCents = calculateBalanceCents(reservation, payments);
  return {
    label: balanceCents < 0 ? 'Overpaid' : 'Balance due',
    amountCents: Math.abs(balanceCents),
    isSettled: balanceCents === 0,
  };
}
