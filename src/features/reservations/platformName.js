import { BOOKING_SOURCE_LABELS } from '../../domain/reservations.js';

/** Returns the name, for use inside a sentence, of the platform that owns a feed reservation. */
export function getPlatformName({ bookingSource }) {
  return ['direct', 'other'].includes(bookingSource)
    ? 'the booking site'
    : BOOKING_SOURCE_LABELS[bookingSource];
}
