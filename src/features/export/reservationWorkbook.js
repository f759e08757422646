import { writeXlsx } from './xlsxWriter.js';
import { calculateBalanceCents, sumPayments } from '../../domain/payments.js';
import { BOOKING_SOURCE_LABELS, STATUS_LABELS } from '../../domain/reservations.js';

/** `field` is a key of a reservation or of `buildDerivedFields`. The import reads `header`. */
export const EXPORT_COLUMNS = [
  { header: 'Unit', field: 'unitName', type: 'text', width: 22 },
  { header: 'Guest', field: 'guestName', type: 'text', width: 26 },
  { header: 'Check-in', field: 'checkIn', type: 'date', width: 13 },
  { header: 'Check-out', field: 'checkOut', type: 'date', width: 13 },
  { header: 'Nights', field: 'nights', type: 'integer', width: 10 },
  { header: 'Adults', field: 'adults', type: 'integer', width: 10 },
  { header: 'Children', field: 'children', type: 'integer', width: 12 },
  { header: 'Nightly fee', field: 'nightlyFeeCents', type: 'amount', width: 15 },
  { header: 'Total', field: 'totalCents', type: 'amount', width: 18 },
  { header: 'Description', field: 'description', type: 'text', width: 40 },
  { header: 'Status', field: 'statusLabel', type: 'text', width: 12 },
  { header: 'Price adjustment', field: 'priceAdjustmentCents', type: 'amount', width: 19 },
  { header: 'Paid', field: 'paidCents', type: 'amount', width: 18 },
  { header: 'Balance', field: 'balanceCents', type: 'amount', width: 18 },
  { header: 'Source', field: 'sourceLabel', type: 'text', width: 14 },
  { header: 'Phone', field: 'guestPhone', type: 'text', width: 20 },
  { header: 'Email', field: 'guestEmail', type: 'text', width: 32 },
];

function buildDerivedFields(reservation, unitsById, paymentsByReservationId) {
  const payments = paymentsByReservationId.get(reservation.id);
  // For an owner who records no payments, a balance would show every guest as owing.
  const recordsPayments = paymentsByReservationId.size > 0;
  return {
    unitName: unitsById.get(reservation.unitId)?.name ?? null,
    statusLabel: STATUS_LABELS[reservation.status],
    paidCents: recordsPayments ? sumPayments(payments) : null,
    balanceCents: recordsPayments ? calculateBalanceCents(reservation, payments) : null,
    sourceLabel: BOOKING_SOURCE_LABELS[reservation.bookingSource],
  };
}

/** Resolves with the bytes of an .xlsx file that has one row for each of `reservations`. */
export function buildReservationWorkbook({ reservations, unitsById, paymentsByReservationId }) {
  const rows = reservations.map((reservation) => {
    const derivedFields = buildDerivedFields(reservation, unitsById, paymentsByReservationId);
    return EXPORT_COLUMNS.map(({ field }) => reservation[field] ?? derivedFields[field]);
  });
  return writeXlsx({ name: 'Reservations', columns: EXPORT_COLUMNS, rows });
}
