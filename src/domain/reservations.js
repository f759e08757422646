import { countNights } from './dates.js';

export const STATUS_LABELS = {
  confirmed: 'Confirmed',
  tentative: 'Tentative',
  blocked: 'Blocked',
  cancelled: 'Cancelled',
};

export const BOOKING_SOURCE_LABELS = {
  direct: 'Direct',
  airbnb: 'Airbnb',
  bookingCom: 'Booking.com',
  vrbo: 'Vrbo',
  other: 'Other',
};

/** Values of the optional fields, for new records and for stored records that lack them. */
export const RESERVATION_DEFAULTS = {
  description: '',
  children: 0,
  notifyCheckIn: false,
  notifyCheckOut: false,
  status: 'confirmed',
  priceAdjustmentCents: 0,
  guestPhone: '',
  guestEmail: '',
  bookingSource: 'direct',
  calendarFeedId: null,
  hasConflict: false,
  deletedAt: null,
};

export function calculateTotalCents({ checkIn, checkOut, nightlyFeeCents, priceAdjustmentCents }) {
  return nightlyFeeCents * countNights(checkIn, checkOut) + priceAdjustmentCents;
}

/** Whether the nights of `reservation` are unavailable to other reservations. */
export function holdsNights(reservation) {
  return reservation.status !== 'cancelled' && !reservation.deletedAt;
}

export function expectsGuest(reservation) {
  return reservation.status === 'confirmed' || reservation.status === 'tentative';
}

/** Platform calendars and some platform exports carry no amounts. */
export function isPriceMissing(reservation) {
  return (
    reservation.totalCents === 0 &&
    reservation.bookingSource !== 'direct' &&
    expectsGuest(reservation)
  );
}

/** Returns the name to show; blocks and platform reservations can have an empty `guestName`. */
export function getReservationTitle(reservation) {
  if (reservation.status === 'blocked') {
    return reservation.description.split('\n')[0] || STATUS_LABELS.blocked;
  }
  if (reservation.guestName) {
    return reservation.guestName;
  }
  return reservation.bookingSource === 'other'
    ? 'Guest'
    : `${BOOKING_SOURCE_LABELS[reservation.bookingSource]} guest`;
}

export function hasNightInRange(reservation, range) {
  return reservation.checkIn <= range.end && reservation.checkOut > range.start;
}

/** Returns "2 adults, 1 child". */
export function describeParty({ adults, children }, { formatCount }) {
  const adultsText = formatCount(adults, 'adult');
  return children > 0 ? `${adultsText}, ${formatCount(children, 'child', 'children')}` : adultsText;
}
