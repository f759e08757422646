import { countNights } from '../../domain/dates.js';
import { getReservationTitle } from '../../domain/reservations.js';

/** Returns the nights that two overlapping reservations share, and the range that spans both. */
export function measureOverlap(first, second) {
  const [start, sharedStart, sharedEnd, end] = [
    first.checkIn,
    first.checkOut,
    second.checkIn,
    second.checkOut,
  ].sort();
  return {
    sharedDates: { checkIn: sharedStart, checkOut: sharedEnd },
    sharedNightCount: countNights(sharedStart, sharedEnd),
    combinedDates: { checkIn: start, checkOut: end },
  };
}

/**
 * Decides which of two reservations "Same booking" keeps. It drops the flagged one, unless the
 * other is a nameless Booking.com event, which may be a closure that mirrors the flagged one.
 */
export function selectDuplicate(flaggedReservation, otherReservation) {
  const { calendarFeedId, bookingSource, guestName } = otherReservation;
  return calendarFeedId && bookingSource === 'bookingCom' && !guestName
    ? { duplicate: otherReservation, original: flaggedReservation }
    : { duplicate: flaggedReservation, original: otherReservation };
}

export function describeDuplicateRemoval({ duplicate, original }, formatter) {
  const dates = formatter.formatDateRange(original.checkIn, original.checkOut);
  const outcome = `Stayline keeps ${getReservationTitle(original)} (${dates}), removes the copy and remembers your answer.`;
  const freedNightCount = duplicate.nights - measureOverlap(duplicate, original).sharedNightCount;
  if (freedNightCount === 0) {
    return outcome;
  }
  const freedNights = formatter.formatCount(freedNightCount, 'other night');
  return `${outcome}\n\nThe copy covers ${freedNights}, which will show as free. Check the dates.`;
}
