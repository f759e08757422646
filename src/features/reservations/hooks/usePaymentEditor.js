import { useState } from 'react';

import { useToday } from '../../../contexts/LocaleContext.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { calculateBalanceCents, PAYMENT_DEFAULTS, sumPayments } from '../../../domain/payments.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { usePayments } from '../../../hooks/useRecords.js';
import { calculatePrice } from '../formValues.js';

/** Holds the payments of a new reservation in memory, behind the record actions' interface. */
function useDraftPayments() {
  const [payments, setPayments] = useState([]);
  const omitPayment = (list, paymentId) => list.filter(({ id }) => id !== paymentId);
  return {
    payments,
    savePayment: async (payment) =>
      setPayments((list) => [...omitPayment(list, payment.id), payment]),
    deletePayment: async (paymentId) => setPayments((list) => omitPayment(list, paymentId)),
  };
}

function useStoredPayments(reservationId) {
  const { savePayment, deletePayment } = useRecordActions();
  const payments = usePayments(reservationId);
  return { payments, savePayment, deletePayment };
}

/** Returns the signed amount that settles the form `values`: a refund after a cancellation. */
function calculateSettlementCents(values, payments) {
  return values.status === 'cancelled'
    ? -sumPayments(payments)
    : calculateBalanceCents({ ...values, ...calculatePrice(values) }, payments);
}

/**
 * Returns the reservation's payments, their actions, and `editedPayment`, which is the one open in
 * the sheet. Payments are stored at once, except `unsavedPayments`, which wait for the first Save.
 */
export function usePaymentEditor({ reservation, isNew }, form) {
  const { createId } = useServices();
  const today = useToday();
  const draftPayments = useDraftPayments();
  const storedPayments = useStoredPayments(reservation.id);
  const [editedPayment, setEditedPayment] = useState(null);
  const { payments, savePayment, deletePayment } = isNew ? draftPayments : storedPayments;

  function openNewPayment() {
    setEditedPayment({
      ...PAYMENT_DEFAULTS,
      id: createId(),
      reservationId: reservation.id,
      amountCents: calculateSettlementCents(form.getValues(), payments),
      paymentDate: today,
    });
  }

  return {
    payments,
    unsavedPayments: draftPayments.payments,
    savePayment,
    deletePayment,
    editedPayment,
    openNewPayment,
    openPayment: setEditedPayment,
    closePayment: () => setEditedPayment(null),
  };
}
