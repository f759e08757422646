import { useToday } from '../../../contexts/LocaleContext.jsx';
import { findCheckInIndex } from '../../../domain/overlap.js';
import { holdsNights } from '../../../domain/reservations.js';
import { useReservations } from '../../../hooks/useRecords.js';

/** Returns how many of a feed's reservations check in today or later. */
export function useUpcomingCount(feedId) {
  const reservations = useReservations();
  return reservations
    .slice(findCheckInIndex(reservations, useToday()))
    .filter((reservation) => reservation.calendarFeedId === feedId && holdsNights(reservation))
    .length;
}
