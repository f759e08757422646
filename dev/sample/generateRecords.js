import { randomUUID } from 'node:crypto';

import { generateGuestFields } from './guests.js';
import { addDays, countNights, splitDate } from '../../src/domain/dates.js';
import { parseAmount, toDecimalString } from '../../src/domain/money.js';
import { calculateTotalCents } from '../../src/domain/reservations.js';
import { UNIT_COLORS } from '../../src/domain/units.js';

const FEE_FACTOR_BY_MONTH = [0.9, 0.9, 0.9, 1, 1, 1.1, 1.3, 1.3, 1.1, 1, 0.9, 1];
const YEARLY_FEE_GROWTH = 1.06;
const FEE_STEP_CENTS = 500;
const DEPOSIT_SHARE = 0.3;
const BOOKING_SOURCES = [
  ...Array(8).fill('direct'),
  ...Array(5).fill('airbnb'),
  ...Array(5).fill('bookingCom'),
  'vrbo',
  'other',
];

function roundToFeeStep(cents) {
  return Math.round(cents / FEE_STEP_CENTS) * FEE_STEP_CENTS;
}

function calculateNightlyFee(unit, checkIn, today) {
  const seasonFactor = FEE_FACTOR_BY_MONTH[splitDate(checkIn).monthIndex];
  const growthFactor = YEARLY_FEE_GROWTH ** (countNights(today, checkIn) / 365);
  const cents = parseAmount(unit.defaultNightlyFee) * seasonFactor * growthFactor;
  return toDecimalString(roundToFeeStep(cents));
}

function pickStatus(random, checkIn, today) {
  if (random.getBoolean(0.04)) return 'cancelled';
  return checkIn > addDays(today, 7) && random.getBoolean(0.12) ? 'tentative' : 'confirmed';
}

/** Like the other builders of this file, returns a record in the API's wire format. */
export function buildUnitRecord(fields, index) {
  const color = UNIT_COLORS[index % UNIT_COLORS.length].value;
  return { id: randomUUID(), color, sortOrder: index, ...fields };
}

export function generateReservation(random, { unit, checkIn, nightCount, today }) {
  const bookingSource = random.pickItem(BOOKING_SOURCES);
  const hasWeeklyDiscount = bookingSource === 'direct' && nightCount >= 7;
  return {
    id: randomUUID(),
    unitId: unit.id,
    checkIn,
    checkOut: addDays(checkIn, nightCount),
    ...generateGuestFields(random, unit.maxGuestCount),
    nightlyFee: calculateNightlyFee(unit, checkIn, today),
    priceAdjustment: hasWeeklyDiscount ? '-40.00' : '0.00',
    status: pickStatus(random, checkIn, today),
    bookingSource,
    notifyCheckIn: false,
    notifyCheckOut: false,
  };
}

export function buildBlock({ unit, checkIn, nightCount, description }) {
  return {
    id: randomUUID(),
    unitId: unit.id,
    checkIn,
    checkOut: addDays(checkIn, nightCount),
    status: 'blocked',
    description,
    guestName: '',
    adults: 1,
    children: 0,
    nightlyFee: '0.00',
    priceAdjustment: '0.00',
    notifyCheckIn: false,
    notifyCheckOut: false,
  };
}

export function calculateWireTotalCents({ nightlyFee, priceAdjustment, ...dates }) {
  return calculateTotalCents({
    ...dates,
    nightlyFeeCents: parseAmount(nightlyFee),
    priceAdjustmentCents: parseAmount(priceAdjustment),
  });
}

/** A platform pays out at check-in; a direct guest pays a deposit, and the rest at check-out. */
export function generatePayments(random, reservation, today) {
  const { id, checkIn, checkOut, status, bookingSource } = reservation;
  if (status === 'blocked' || status === 'tentative') return [];

  const nightCount = countNights(checkIn, checkOut);
  const totalCents = calculateWireTotalCents(reservation);
  const buildPayment = (cents, paymentDate, paymentMethod) => ({
    id: randomUUID(),
    reservationId: id,
    amount: toDecimalString(cents),
    paymentDate,
    paymentMethod,
  });

  if (bookingSource !== 'direct') {
    const isPaidOut = status === 'confirmed' && checkIn <= today;
    return isPaidOut ? [buildPayment(totalCents, checkIn, 'platform')] : [];
  }

  const payments = [];
  const depositCents = nightCount >= 4 ? roundToFeeStep(totalCents * DEPOSIT_SHARE) : 0;
  if (depositCents > 0) {
    const depositDate = addDays(checkIn < today ? checkIn : today, -random.getInteger(5, 40));
    payments.push(buildPayment(depositCents, depositDate, 'transfer'));
  }
  if (status === 'confirmed' && checkOut < today) {
    const paymentMethod = random.pickItem(['card', 'card', 'cash']);
    payments.push(buildPayment(totalCents - depositCents, checkOut, paymentMethod));
  }
  return payments;
}
