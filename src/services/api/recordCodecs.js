/** Converts between the API's records (decimal strings) and the app's (integer cents). */
import { SETTINGS_ID } from '../../domain/entities.js';
import { parseAmount, toDecimalString } from '../../domain/money.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

const DECODERS = {
  /** @param {Schemas['Settings']} settings */
  settings: (settings) => ({ ...settings, id: SETTINGS_ID }),
  /** @param {Schemas['Unit']} unit */
  unit: ({ defaultNightlyFee, ...fields }) => ({
    ...fields,
    defaultNightlyFeeCents: defaultNightlyFee === null ? null : parseAmount(defaultNightlyFee),
  }),
  /** @param {Schemas['CalendarFeed']} calendarFeed */
  calendarFeed: (calendarFeed) => calendarFeed,
  /**
   * Lists each field, because rest and spread syntax is several times slower in a first sync.
   * @param {Schemas['Reservation']} reservation
   */
  reservation: (reservation) => ({
    id: reservation.id,
    ownerId: reservation.ownerId,
    createdAt: reservation.createdAt,
    updatedAt: reservation.updatedAt,
    deletedAt: reservation.deletedAt,
    unitId: reservation.unitId,
    status: reservation.status,
    checkIn: reservation.checkIn,
    checkOut: reservation.checkOut,
    nights: reservation.nights,
    guestName: reservation.guestName,
    guestPhone: reservation.guestPhone,
    guestEmail: reservation.guestEmail,
    description: reservation.description,
    adults: reservation.adults,
    children: reservation.children,
    nightlyFeeCents: parseAmount(reservation.nightlyFee),
    priceAdjustmentCents: parseAmount(reservation.priceAdjustment),
    totalCents: parseAmount(reservation.total),
    bookingSource: reservation.bookingSource,
    notifyCheckIn: reservation.notifyCheckIn,
    notifyCheckOut: reservation.notifyCheckOut,
    calendarFeedId: reservation.calendarFeedId,
    hasConflict: reservation.hasConflict,
  }),
  /** @param {Schemas['Payment']} payment */
  payment: ({ amount, ...fields }) => ({ ...fields, amountCents: parseAmount(amount) }),
};

const ENCODERS = {
  settings: ({ id, ownerId, createdAt, updatedAt, deletedAt, logoId, ...fields }) => fields,
  unit: (unit) => ({
    name: unit.name,
    color: unit.color,
    sortOrder: unit.sortOrder,
    defaultNightlyFee:
      unit.defaultNightlyFeeCents === null ? null : toDecimalString(unit.defaultNightlyFeeCents),
    maxGuestCount: unit.maxGuestCount,
  }),
  reservation: (reservation) => ({
    unitId: reservation.unitId,
    status: reservation.status,
    checkIn: reservation.checkIn,
    checkOut: reservation.checkOut,
    guestName: reservation.guestName,
    guestPhone: reservation.guestPhone,
    guestEmail: reservation.guestEmail,
    description: reservation.description,
    adults: reservation.adults,
    children: reservation.children,
    nightlyFee: toDecimalString(reservation.nightlyFeeCents),
    priceAdjustment: toDecimalString(reservation.priceAdjustmentCents),
    bookingSource: reservation.bookingSource,
    notifyCheckIn: reservation.notifyCheckIn,
    notifyCheckOut: reservation.notifyCheckOut,
  }),
  payment: (payment) => ({
    reservationId: payment.reservationId,
    amount: toDecimalString(payment.amountCents),
    paymentDate: payment.paymentDate,
    paymentMethod: payment.paymentMethod,
  }),
};

export function decodeRecord(entity, apiRecord) {
  return DECODERS[entity](apiRecord);
}

/** Returns the fields of `record` that a PUT can change, in the API's format. */
export function encodeEditableFields(entity, record) {
  return ENCODERS[entity](record);
}
