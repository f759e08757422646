import { createReservationIndex } from './reservationIndex.js';
import { splitRow } from './rowSplitting.js';
import { needsMoreUnits } from './unitMatching.js';

function classifyRow(row, units, index) {
  if (row.problem) {
    return { category: 'unreadable' };
  }
  if (row.importedUnitId) {
    return { category: 'duplicate' };
  }
  if (units.length === 0 || needsMoreUnits(row, units)) {
    return { category: 'skipped', reason: units.length === 0 ? 'noUnit' : 'tooFewUnits' };
  }
  const parts = splitRow(row, units);
  const duplicates = parts.map(index.claimDuplicate);
  const reservations = parts.filter((_part, partIndex) => !duplicates[partIndex]);
  if (reservations.length === 0) {
    return { category: 'duplicate', otherReservation: duplicates[0] };
  }
  const otherReservation = reservations.map(index.findOverlap).find(Boolean);
  if (otherReservation) {
    return { category: 'overlapping', otherReservation };
  }
  reservations.forEach(index.addReservation);
  const activeReservation =
    row.status === 'cancelled' && index.claimDuplicate({ ...parts[0], status: 'confirmed' });
  return { category: 'new', reservations, activeReservation };
}

/**
 * Puts every row of the file in one category of `entries`; of two overlapping rows, the first is
 * new. Also returns the `reservations` to store and the `newUnits` that they use.
 */
export function reviewRows({ rows, skippedRows, unitMatching, storedReservations }) {
  const index = createReservationIndex(storedReservations);
  const entries = { new: [], duplicate: [], overlapping: [], unreadable: [], skipped: [] };
  for (const row of rows) {
    const units = unitMatching.listRowUnits(row);
    const entry = { row, units, ...classifyRow(row, units, index) };
    entries[entry.category].push(entry);
  }
  for (const row of skippedRows) {
    entries.skipped.push({ row, units: [], category: 'skipped', reason: row.reason });
  }
  const reservations = entries.new.flatMap((entry) => entry.reservations);
  const usedUnitIds = new Set(reservations.map(({ unitId }) => unitId));
  const newUnits = unitMatching.units.filter((unit) => unit.isNew && usedUnitIds.has(unit.id));
  return { entries, reservations, newUnits };
}

/** Returns the request for `createImport`, in which the new units have their final ids. */
export function buildImportRequest({ reservations, newUnits }, fileName, createId) {
  const unitIds = new Map(newUnits.map((unit) => [unit.id, createId()]));
  return {
    id: createId(),
    fileName,
    units: newUnits.map(({ isNew, ...unit }) => ({ ...unit, id: unitIds.get(unit.id) })),
    rows: reservations.map((reservation) => ({
      ...reservation,
      unitId: unitIds.get(reservation.unitId) ?? reservation.unitId,
    })),
  };
}
