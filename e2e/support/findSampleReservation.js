import { getDateFromToday } from './fixtures.js';

/** Returns `owner`'s reservation for `guestName` that checks in `dayOffset` days from today. */
export async function findSampleReservation(owner, guestName, dayOffset) {
  const checkIn = getDateFromToday(dayOffset);
  const reservations = await owner.listRecords('reservations');
  return reservations.find(
    (record) => record.guestName === guestName && record.checkIn === checkIn,
  );
}
