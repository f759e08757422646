import { addDays } from './dates.js';
import { listReservationsInRange } from './overlap.js';
import { expectsGuest } from './reservations.js';

/**
 * Returns who arrives, leaves and stays over on `date`, and the `turnovers`: pairs of a departure
 * and an arrival in the same unit. `sortedReservations` are in ascending `checkIn` order.
 */
export function buildDailySchedule(sortedReservations, date) {
  const range = { start: addDays(date, -1), end: date };
  const reservations = listReservationsInRange(sortedReservations, range).filter(expectsGuest);
  const arrivals = reservations.filter(({ checkIn }) => checkIn === date);
  const departures = reservations.filter(({ checkOut }) => checkOut === date);
  const stayovers = reservations.filter(
    ({ checkIn, checkOut }) => checkIn < date && checkOut > date,
  );
  const turnovers = departures.flatMap((departure) => {
    const arrival = arrivals.find(({ unitId }) => unitId === departure.unitId);
    return arrival ? [{ departure, arrival }] : [];
  });
  return { arrivals, departures, stayovers, turnovers };
}
