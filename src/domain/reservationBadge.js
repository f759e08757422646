import { STATUS_LABELS } from './reservations.js';

/** Returns the `{ label, tone }` that matters most about `reservation` on `today`, or `null`. */
export function getReservationBadge({ status, hasConflict, checkIn, checkOut }, today) {
  if (hasConflict && status !== 'cancelled') {
    return { label: 'Double booked', tone: 'danger' };
  }
  if (status !== 'confirmed') {
    return { label: STATUS_LABELS[status], tone: status === 'tentative' ? 'warning' : 'neutral' };
  }
  if (checkIn === today) {
    return { label: 'Arrives today', tone: 'info' };
  }
  if (checkOut === today) {
    return { label: 'Leaves today', tone: 'warning' };
  }
  return checkIn < today && today < checkOut ? { label: 'Staying', tone: 'accent' } : null;
}
