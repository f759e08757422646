import { normalizeSearchText } from '../../domain/text.js';

const MAX_SUGGESTION_COUNT = 3;

/** The leading space makes `includes` match only at the start of a word. */
function toSearchKey(text) {
  return ` ${normalizeSearchText(text.trim())}`;
}

/**
 * Returns one entry per guest name in `reservations` (ascending `checkIn`), most recent first, with
 * the latest phone number and email address recorded for that name.
 */
export function listGuests(reservations) {
  const guestsByName = new Map();
  for (const { guestName, guestPhone, guestEmail, checkIn } of [...reservations].reverse()) {
    const guest = guestsByName.get(guestName);
    if (guest) {
      guest.guestPhone ||= guestPhone;
      guest.guestEmail ||= guestEmail;
    } else if (guestName) {
      const searchKey = toSearchKey(guestName);
      guestsByName.set(guestName, { guestName, guestPhone, guestEmail, checkIn, searchKey });
    }
  }
  return [...guestsByName.values()];
}

/** Returns the first of `guests` that have a word in their name that starts with `query`. */
export function listMatchingGuests(guests, query) {
  const queryKey = toSearchKey(query);
  return guests
    .filter(({ searchKey }) => searchKey.includes(queryKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
