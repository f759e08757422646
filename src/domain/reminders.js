import { addDays, fromLocalInstant, toLocalInstant } from './dates.js';
import { MAX_DATE } from './limits.js';
import { listReservationsInRange } from './overlap.js';
import { expectsGuest, getReservationTitle } from './reservations.js';

/** iOS keeps only 64 pending notifications for an app. */
const MAX_REMINDER_COUNT = 60;

export const REMINDER_KINDS = [
  { kind: 'checkIn', flag: 'notifyCheckIn', hour: 14, title: 'Check-in today' },
  { kind: 'checkOut', flag: 'notifyCheckOut', hour: 12, title: 'Check-out today' },
];

/**
 * Returns the earliest `MAX_REMINDER_COUNT` reminders that fire after `now`, in device time.
 * `reservations` are in ascending `checkIn` order.
 */
export function listUpcomingReminders({ reservations, unitsById, now }) {
  const range = { start: addDays(fromLocalInstant(now), -1), end: MAX_DATE };
  const candidates = listReservationsInRange(reservations, range).filter(expectsGuest);
  return REMINDER_KINDS.flatMap(({ kind, flag, hour, title }) =>
    candidates
      .filter((reservation) => reservation[flag])
      .map((reservation) => ({
        reservation,
        kind,
        title,
        fireAt: toLocalInstant(reservation[kind], hour),
      })),
  )
    .filter(({ fireAt }) => fireAt.getTime() > now.getTime())
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ reservation, ...reminder }) => ({
      ...reminder,
      reservationId: reservation.id,
      body: [getReservationTitle(reservation), unitsById.get(reservation.unitId)?.name]
        .filter(Boolean)
        .join(' · '),
    }));
}
