import { randomUUID } from 'node:crypto';

import { createDateFormatter } from '../src/domain/dateFormatter.js';
import { countNights } from '../src/domain/dates.js';
import { createNumberFormatter } from '../src/domain/numberFormatter.js';
import { PAYMENT_DEFAULTS } from '../src/domain/payments.js';
import { calculateTotalCents, RESERVATION_DEFAULTS } from '../src/domain/reservations.js';
import { UNIT_DEFAULTS } from '../src/domain/units.js';

const CREATION_TIME = '2020-01-01T00:00:00.000Z';

function buildRecord(fields) {
  return { id: randomUUID(), createdAt: CREATION_TIME, updatedAt: CREATION_TIME, ...fields };
}

export function buildUnit(fields) {
  return buildRecord({
    ...UNIT_DEFAULTS,
    name: 'Garden Villa',
    color: '#0f766e',
    sortOrder: 0,
    ...fields,
  });
}

export function buildReservation(fields) {
  const reservation = buildRecord({
    ...RESERVATION_DEFAULTS,
    unitId: randomUUID(),
    guestName: 'Marta Silva',
    adults: 2,
    nightlyFeeCents: 8000,
    checkIn: '2031-06-10',
    checkOut: '2031-06-13',
    ...fields,
  });
  return {
    ...reservation,
    nights: countNights(reservation.checkIn, reservation.checkOut),
    totalCents: calculateTotalCents(reservation),
  };
}

export function buildPayment(fields) {
  return buildRecord({
    ...PAYMENT_DEFAULTS,
    reservationId: randomUUID(),
    amountCents: 5000,
    paymentDate: '2031-06-01',
    ...fields,
  });
}

/** Returns what `useFormatter` gives on a British phone in 2031, with euros. */
export function buildFormatter({ languageTag = 'en-GB', currency = 'EUR' } = {}) {
  return {
    ...createDateFormatter({ languageTag, currentYear: 2031 }),
    ...createNumberFormatter({ languageTag, currency }),
    languageTag,
    firstWeekday: 1,
  };
}
