import { getDateFromToday } from './fixtures.js';

export const SEEDED_DATES = { checkIn: getDateFromToday(1), checkOut: getDateFromToday(4) };

/** Stores a unit and, in it, Marta Silva's 3 nights from tomorrow at 80.00. */
export async function seedReservation(owner, fields) {
  const unit = await owner.saveUnit();
  return owner.saveReservation({ unitId: unit.id, ...SEEDED_DATES, ...fields });
}
