import { useRecordActions } from './useRecordActions.js';
import { useRecordReader } from './useRecords.js';
import { useFormatter } from '../contexts/LocaleContext.jsx';
import { describeOverlap, findOverlappingReservation } from '../domain/overlap.js';
import { showStorageFailure, showToast } from '../utils/toasts.js';

/**
 * Returns `restoreReservation(reservation)`, which undoes a deletion and reports the outcome in a
 * toast. It reads the records when it is called, so it may outlive the calling screen.
 */
export function useRestoreReservation() {
  const formatter = useFormatter();
  const readRecords = useRecordReader();
  const { saveReservation } = useRecordActions();

  function findRestoreError(reservation) {
    const { unitsById, reservationsByUnitId } = readRecords();
    if (!unitsById.has(reservation.unitId)) {
      const hint = unitsById.size > 0 ? 'Choose another in Recently deleted.' : 'Add a unit first.';
      return `Its unit has been deleted. ${hint}`;
    }
    const unitReservations = reservationsByUnitId.get(reservation.unitId) ?? [];
    const overlappingReservation =
      reservation.status !== 'cancelled' &&
      findOverlappingReservation(unitReservations, reservation);
    return overlappingReservation ? describeOverlap(overlappingReservation, formatter) : null;
  }

  return function restoreReservation(reservation) {
    const errorMessage = findRestoreError(reservation);
    if (errorMessage) {
      showToast({ type: 'error', message: `Not restored. ${errorMessage}` });
      return;
    }
    saveReservation({ id: reservation.id, unitId: reservation.unitId }).then(
      () => showToast({ type: 'success', message: 'Reservation restored' }),
      showStorageFailure,
    );
  };
}
