import { describeOverlap } from '../../domain/overlap.js';
import { getReservationTitle } from '../../domain/reservations.js';

const SKIP_MESSAGES = {
  heading: 'A title or heading.',
  sum: 'A sum of other rows.',
  noReservation: 'No guest and no dates.',
  ledgerEntry: 'A payout or adjustment, not a stay.',
  instalment: 'An instalment. It’s included in the total of its stay.',
  noUnit: 'You left this unit out.',
};

function describeNewEntry({ row, activeReservation }) {
  const notes = row.unrecognizedValues.map((value) => `“${value}” goes in the description.`);
  if (row.guestName === null && row.status !== 'blocked') {
    notes.unshift('The file has no name for this guest.');
  }
  if (activeReservation && !activeReservation.rowNumber) {
    const title = getReservationTitle(activeReservation);
    notes.unshift(`${title} still holds these nights in Stayline. Importing doesn’t cancel that.`);
  }
  return notes.join(' ');
}

function describeDuplicateEntry({ otherReservation }) {
  if (!otherReservation) {
    return 'You imported this row before.';
  }
  return otherReservation.rowNumber
    ? `Same as row ${otherReservation.rowNumber}.`
    : `Already in Stayline as ${getReservationTitle(otherReservation)}.`;
}

function describeOverlappingEntry({ otherReservation }, formatter) {
  const message = describeOverlap(otherReservation, formatter);
  return otherReservation.rowNumber ? `${message} See row ${otherReservation.rowNumber}.` : message;
}

function describeSkippedEntry({ row, reason }) {
  return reason === 'tooFewUnits'
    ? `Booked ${row.roomCount} rooms, so it needs ${row.roomCount} units.`
    : SKIP_MESSAGES[reason];
}

const DESCRIBERS = {
  new: describeNewEntry,
  duplicate: describeDuplicateEntry,
  overlapping: describeOverlappingEntry,
  unreadable: ({ row }) => row.problem.message,
  skipped: describeSkippedEntry,
};

/** Returns why an entry of `reviewRows` is not imported, or what to note about one that is. */
export function describeEntry(entry, formatter) {
  return DESCRIBERS[entry.category](entry, formatter);
}
