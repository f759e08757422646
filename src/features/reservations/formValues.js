import { addDays, countNights } from '../../domain/dates.js';
import { optionalAmountSchema } from '../../domain/fieldSchemas.js';
import { RESERVATION_DEFAULTS } from '../../domain/reservations.js';

const DEFAULT_ADULT_COUNT = 2;

/** The form fields whose names differ from the API's. */
const FIELD_NAMES_BY_API_NAME = { priceAdjustment: 'agreedPrice' };

/** Returns the reservation that a new form starts from, given the route's parameters. */
export function createDraftReservation({ unitId, checkIn = null, checkOut, adults }, units) {
  const unit = units.length === 1 ? units[0] : units.find(({ id }) => id === unitId);
  return {
    ...RESERVATION_DEFAULTS,
    unitId: unit?.id ?? null,
    guestName: '',
    checkIn,
    checkOut: checkOut ?? (checkIn && addDays(checkIn, 1)),
    adults: adults || Math.min(DEFAULT_ADULT_COUNT, unit?.maxGuestCount ?? Infinity),
    nightlyFeeCents: unit?.defaultNightlyFeeCents ?? 0,
  };
}

/** A fee that is 0 or absent is an empty field, so that the owner can type at once. */
export function toFeeText(feeCents, formatAmountInput) {
  return feeCents ? formatAmountInput(feeCents) : '';
}

/**
 * `agreedPrice` is `null` until the owner edits it. Until then `priceAdjustmentCents` applies, so
 * that an extension keeps the discount and charges the added nights, as it does on the timeline.
 */
export function toFormValues(reservation, formatAmountInput) {
  return {
    status: reservation.status,
    guestName: reservation.guestName,
    unitId: reservation.unitId,
    checkIn: reservation.checkIn,
    checkOut: reservation.checkOut,
    adults: reservation.adults,
    children: reservation.children,
    nightlyFee: toFeeText(reservation.nightlyFeeCents, formatAmountInput),
    description: reservation.description,
    notifyCheckIn: reservation.notifyCheckIn,
    notifyCheckOut: reservation.notifyCheckOut,
    guestPhone: reservation.guestPhone,
    guestEmail: reservation.guestEmail,
    bookingSource: reservation.bookingSource,
    agreedPrice: null,
    priceAdjustmentCents: reservation.priceAdjustmentCents,
  };
}

/** Converts the `fields` of an API error to react-hook-form errors. */
export function toFormErrors(messagesByApiName = {}) {
  return Object.fromEntries(
    Object.entries(messagesByApiName).map(([apiName, message]) => [
      FIELD_NAMES_BY_API_NAME[apiName] ?? apiName,
      { type: 'server', message },
    ]),
  );
}

/** Returns the cents in the amount field's `text`, or `null` when it is empty or invalid. */
function readAmountCents(text) {
  return optionalAmountSchema.safeParse(text).data ?? null;
}

/** Returns the price fields of a reservation for form `values`, which may be incomplete. */
export function calculatePrice(values) {
  const { checkIn, checkOut, nightlyFee, agreedPrice } = values;
  const nights = checkIn && checkOut ? countNights(checkIn, checkOut) : 0;
  const nightlyFeeCents = readAmountCents(nightlyFee) ?? 0;
  const subtotalCents = nights * nightlyFeeCents;
  const totalCents =
    agreedPrice === null
      ? subtotalCents + values.priceAdjustmentCents
      : (readAmountCents(agreedPrice) ?? subtotalCents);
  return { nights, nightlyFeeCents, priceAdjustmentCents: totalCents - subtotalCents, totalCents };
}
