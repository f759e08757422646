import { getReservationTitle, RESERVATION_DEFAULTS } from '../../domain/reservations.js';

/** Returns part `index` of the integer `total` in `partCount` parts; the first take the remainder. */
function getShare(total, partCount, index) {
  const baseShare = Math.floor(total / partCount);
  return baseShare + (index < total - baseShare * partCount ? 1 : 0);
}

/** Returns one reservation for each of `units`, which share the row's guests and amounts. */
export function splitRow(row, units) {
  const fields = {
    rowNumber: row.rowNumber,
    fingerprint: row.fingerprint,
    status: row.status,
    checkIn: row.checkIn,
    checkOut: row.checkOut,
    description: row.description ?? '',
    guestPhone: row.guestPhone ?? '',
    guestEmail: row.guestEmail ?? '',
    bookingSource: row.bookingSource ?? RESERVATION_DEFAULTS.bookingSource,
  };
  if (row.status === 'blocked') {
    // A block stores no guest, and owners write its reason in the guest column.
    fields.description ||= row.guestName ?? '';
  } else {
    fields.guestName = row.guestName ?? getReservationTitle(fields);
  }
  return units.map((unit, index) => ({
    ...fields,
    unitId: unit.id,
    adults: Math.max(1, getShare(row.adults ?? 0, units.length, index)),
    children: getShare(row.children ?? 0, units.length, index),
    totalCents: getShare(row.totalCents ?? 0, units.length, index),
    paidCents: getShare(row.paidCents ?? 0, units.length, index) || null,
    nightlyFeeCents: units.length === 1 ? row.nightlyFeeCents : null,
  }));
}
