import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import {
  countChanges,
  createComparator,
  filterDiff,
  mutateSortedGroups,
  updateSortedGroups,
  updateSortedList,
} from './sortedLists.js';
import { ENTITIES, mapEntities } from '../domain/entities.js';
import { holdsNights } from '../domain/reservations.js';
import { SETTINGS_DEFAULTS } from '../domain/settings.js';

const compareBySortOrder = createComparator('sortOrder');
const compareByCheckIn = createComparator('checkIn');
const compareByPaymentDate = createComparator('paymentDate');
const compareByCreatedAt = createComparator('createdAt');
const compareByDeletedAt = createComparator('deletedAt');

const isActive = (record) => !record.deletedAt;
const isDeleted = (record) => Boolean(record.deletedAt);

/** For each entity, maps the state and a diff of its records to the updated state fields. */
const REDUCERS = {
  settings(state, { added: [record] }) {
    const entries = Object.entries(SETTINGS_DEFAULTS).map(([name, defaultValue]) => [
      name,
      record?.[name] ?? defaultValue,
    ]);
    return { settings: replaceEqualDeep(state.settings, Object.fromEntries(entries)) };
  },
  unit(state, diff) {
    const units = updateSortedList(state.units, filterDiff(diff, isActive), compareBySortOrder);
    return units === state.units
      ? {}
      : { units, unitsById: new Map(units.map((unit) => [unit.id, unit])) };
  },
  calendarFeed: (state, diff) => ({
    calendarFeeds: updateSortedList(
      state.calendarFeeds,
      filterDiff(diff, isActive),
      compareByCreatedAt,
    ),
  }),
  reservation: (state, diff) => ({
    reservations: updateSortedList(
      state.reservations,
      filterDiff(diff, isActive),
      compareByCheckIn,
    ),
    reservationsByUnitId: updateSortedGroups(
      state.reservationsByUnitId,
      filterDiff(diff, holdsNights),
      'unitId',
      compareByCheckIn,
    ),
    deletedReservations: updateSortedList(
      state.deletedReservations,
      filterDiff(diff, isDeleted),
      (first, second) => compareByDeletedAt(second, first),
    ),
  }),
  payment(state, diff) {
    mutateSortedGroups(
      state.paymentsByReservationId,
      filterDiff(diff, isActive),
      'reservationId',
      compareByPaymentDate,
    );
    return {};
  },
};

function createEmptyState() {
  return {
    settings: SETTINGS_DEFAULTS,
    units: [],
    unitsById: new Map(),
    calendarFeeds: [],
    reservations: [],
    reservationsByUnitId: new Map(),
    deletedReservations: [],
    // The Maps below are mutated, because a copy would grow with the record count. Their identity
    // never changes, so a selector must return an entry or a value computed from them.
    paymentsByReservationId: new Map(),
    recordsById: mapEntities(() => new Map()), // Includes tombstones.
  };
}

/** Writes `nextRecordsById` into `recordsById`, and returns the diff of the records that differ. */
function mergeRecords(recordsById, nextRecordsById) {
  const diff = { removed: [], added: [] };
  nextRecordsById.forEach((record, id) => {
    const previousRecord = recordsById.get(id);
    if (previousRecord) {
      if (replaceEqualDeep(previousRecord, record) === previousRecord) {
        return;
      }
      diff.removed.push(previousRecord);
    }
    if (record) {
      diff.added.push(record);
      recordsById.set(id, record);
    } else {
      recordsById.delete(id);
    }
  });
  return diff;
}

/** Holds the records that screens show, in lists that keep their identity while unchanged. */
export function createRecordStore() {
  return createStore((set, get) => ({
    ...createEmptyState(),

    /** `changedRecords[entity]` maps each id to its record, or to `undefined` to remove it. */
    applyChanges(changedRecords) {
      const state = get();
      const updates = ENTITIES.flatMap((entity) => {
        const diff = mergeRecords(state.recordsById[entity], changedRecords[entity]);
        return countChanges(diff) > 0 ? [REDUCERS[entity](state, diff)] : [];
      });
      if (updates.length > 0) {
        set(Object.assign({}, ...updates));
      }
    },

    clearRecords: () => set(createEmptyState()),
  }));
}
