/** The server's records overlaid with the outbox. Each result keeps its identity while unchanged. */
import { useStore } from 'zustand';

import { useSyncEngine } from '../contexts/SyncContext.jsx';
import { sumRetainedPayments } from '../domain/revenueBreakdown.js';

const NO_PAYMENTS = [];

function useRecordStore(selector) {
  return useStore(useSyncEngine().recordStore, selector);
}

/** Returns a stable function that reads the current records, for callbacks that outlive a render. */
export function useRecordReader() {
  return useSyncEngine().recordStore.getState;
}

/** Ascending `sortOrder`, then `id`. */
export function useUnits() {
  return useRecordStore((state) => state.units);
}

export function useUnitsById() {
  return useRecordStore((state) => state.unitsById);
}

/** Ascending `checkIn`, then `id`. Includes cancelled reservations. */
export function useReservations() {
  return useRecordStore((state) => state.reservations);
}

/** Maps a unit's id to its reservations that hold nights, by `checkIn`. Omits units with none. */
export function useReservationsByUnitId() {
  return useRecordStore((state) => state.reservationsByUnitId);
}

/** Returns `undefined` for a deleted or unknown `id`. */
export function useReservation(id) {
  return useRecordStore((state) => {
    const reservation = state.recordsById.reservation.get(id);
    return reservation?.deletedAt ? undefined : reservation;
  });
}

/** Those of the last 30 days, most recently deleted first. */
export function useDeletedReservations() {
  return useRecordStore((state) => state.deletedReservations);
}

/** Ascending `paymentDate`, then `id`. */
export function usePayments(reservationId) {
  return useRecordStore((state) => state.paymentsByReservationId.get(reservationId) ?? NO_PAYMENTS);
}

/** Whether any reservation has a payment. */
export function useIsRecordingPayments() {
  return useRecordStore((state) => state.paymentsByReservationId.size > 0);
}

/** Returns `sumRetainedPayments` for `reservations`. */
export function useRetainedCents(reservations) {
  return useRecordStore((state) =>
    sumRetainedPayments(reservations, state.paymentsByReservationId),
  );
}

export function useCalendarFeeds() {
  return useRecordStore((state) => state.calendarFeeds);
}

export function useSettings() {
  return useRecordStore((state) => state.settings);
}

/** In the order of the edits. `stores/mutations.js` describes their fields. */
export function useRejectedMutations() {
  return useStore(useSyncEngine().syncStore, (state) => state.rejectedMutations);
}
