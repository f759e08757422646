/** The real server's rules for each entity, on records in the API's format. */
import { countNights } from '../../src/domain/dates.js';
import { MAX_NIGHT_COUNT } from '../../src/domain/limits.js';
import { parseAmount, toDecimalString } from '../../src/domain/money.js';
import { describeOverlap } from '../../src/domain/overlap.js';
import { holdsNights, RESERVATION_DEFAULTS } from '../../src/domain/reservations.js';
import { findUnitByName } from '../../src/domain/units.js';
import { buildFormatter } from '../builders.js';
import { assertValidFields, ErrorResponse } from './responses.js';

const formatter = buildFormatter();
const { priceAdjustmentCents, ...RESERVATION_API_DEFAULTS } = RESERVATION_DEFAULTS;

function listActiveRecords(database, entity) {
  return database.listRecords(entity).filter(({ deletedAt }) => !deletedAt);
}

function describeHeldNights(reservation) {
  const { unitId, checkIn, checkOut } = reservation;
  return holdsNights(reservation) ? `${unitId} ${checkIn} ${checkOut}` : '';
}

export function findOverlap(reservations, reservation) {
  return reservations.find(
    (other) =>
      other.id !== reservation.id &&
      other.unitId === reservation.unitId &&
      holdsNights(other) &&
      other.checkIn < reservation.checkOut &&
      reservation.checkIn < other.checkOut,
  );
}

export function assertNoOverlap(reservations, reservation) {
  const other = holdsNights(reservation) && findOverlap(reservations, reservation);
  if (other) {
    throw new ErrorResponse(409, 'reservation_overlap', describeOverlap(other, formatter));
  }
}

export function assertUnitExists(database, unitId) {
  if (database.getRecord('unit', unitId)?.deletedAt !== null) {
    const message = 'This unit no longer exists.';
    throw new ErrorResponse(422, 'unit_not_found', message, { unitId: message });
  }
}

export function assertReservationExists(reservation) {
  if (!reservation) {
    throw new ErrorResponse(422, 'reservation_not_found', 'This reservation no longer exists.');
  }
}

export function assertUnitIsEmpty(database, unitId) {
  if (listActiveRecords(database, 'reservation').some((record) => record.unitId === unitId)) {
    const message = 'Delete or move this unit’s reservations first.';
    throw new ErrorResponse(409, 'unit_has_reservations', message);
  }
}

function prepareUnit(database, fields) {
  const unit = { defaultNightlyFee: null, maxGuestCount: null, ...fields, name: fields.name.trim() };
  assertValidFields({ name: !unit.name && 'Enter a name.' });
  const otherUnits = listActiveRecords(database, 'unit').filter(({ id }) => id !== unit.id);
  if (findUnitByName(otherUnits, unit.name)) {
    const message = 'You already have a unit with this name.';
    throw new ErrorResponse(409, 'duplicate_unit_name', message, { name: message });
  }
  return unit;
}

function prepareReservation(database, fields) {
  const reservation = { ...RESERVATION_API_DEFAULTS, priceAdjustment: '0.00', ...fields };
  const storedRecord = database.getRecord('reservation', reservation.id);
  if (reservation.calendarFeedId) {
    const { checkIn, checkOut, status } = storedRecord;
    const keepsStatus = status === 'blocked' || [status, reservation.status].includes('cancelled');
    Object.assign(reservation, { checkIn, checkOut }, keepsStatus && { status });
  }
  const isBlock = reservation.status === 'blocked';
  if (isBlock) {
    Object.assign(reservation, { guestName: '', guestPhone: '', guestEmail: '' });
    Object.assign(reservation, { nightlyFee: '0.00', priceAdjustment: '0.00' });
    Object.assign(reservation, { notifyCheckIn: false, notifyCheckOut: false });
  }
  const nights = countNights(reservation.checkIn, reservation.checkOut);
  const totalCents =
    parseAmount(reservation.nightlyFee) * nights + parseAmount(reservation.priceAdjustment);
  const isNameRequired = !isBlock && !reservation.calendarFeedId;
  assertValidFields({
    guestName: isNameRequired && !reservation.guestName.trim() && 'Enter the guest’s name.',
    checkOut: (nights < 1 || nights > MAX_NIGHT_COUNT) && 'A stay is 1 to 365 nights.',
    priceAdjustment: totalCents < 0 && 'The total can’t be below zero.',
  });
  assertUnitExists(database, reservation.unitId);
  if (!storedRecord || describeHeldNights(storedRecord) !== describeHeldNights(reservation)) {
    assertNoOverlap(database.listRecords('reservation'), reservation);
    reservation.hasConflict = false;
  }
  return { ...reservation, nights, total: toDecimalString(totalCents) };
}

function preparePayment(database, fields) {
  assertValidFields({ amount: parseAmount(fields.amount) === 0 && 'Enter an amount.' });
  assertReservationExists(database.getRecord('reservation', fields.reservationId));
  return { paymentMethod: null, ...fields };
}

/** Each takes the stored record merged with a PUT's body, and returns the record to store. */
export const RECORD_PREPARERS = {
  settings: (_database, fields) => fields,
  unit: prepareUnit,
  reservation: prepareReservation,
  payment: preparePayment,
};
