import { useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useReservation, useUnits } from '../../../hooks/useRecords.js';
import { useRejectedEdit } from '../../../hooks/useRejectedEdit.js';
import { createDraftReservation } from '../formValues.js';

/** A rejected edit can hold dates that the feed has changed since, and the form locks them. */
function applyFeedDates(reservation, storedReservation) {
  if (!storedReservation?.calendarFeedId) {
    return reservation;
  }
  const { checkIn, checkOut } = storedReservation;
  return { ...reservation, checkIn, checkOut };
}

/**
 * Resolves the route's parameters to what the form edits.
 *
 * - `reservation` has the values to show: the rejected edit, the stored record or a new draft. It
 *   outlives a deletion while the form is open, and is `undefined` for an unknown `reservationId`.
 * - `storedReservation` is the record that the other screens show, if there is one.
 */
export function useEditTarget({ reservationId, ...draftParams } = {}) {
  const { createId } = useServices();
  const units = useUnits();
  const storedReservation = useReservation(reservationId);
  const rejection = useRejectedEdit(reservationId);
  const [frozenTarget, setFrozenTarget] = useState(null);
  const isNew = !reservationId;

  const currentReservation = rejection?.record ?? storedReservation;
  const [latestReservation, setLatestReservation] = useState(() =>
    isNew ? { ...createDraftReservation(draftParams, units), id: createId() } : currentReservation,
  );
  if (currentReservation && currentReservation !== latestReservation) {
    setLatestReservation(currentReservation);
  }

  const target = {
    reservation: applyFeedDates(latestReservation, storedReservation),
    storedReservation,
    rejection,
    isNew,
    isDeleted: !isNew && !currentReservation,
    freezeTargetDuring,
  };

  /** Keeps the closing form from reporting its own `removeRecord` as a deletion made elsewhere. */
  async function freezeTargetDuring(removeRecord) {
    setFrozenTarget(target);
    try {
      await removeRecord();
    } catch (error) {
      setFrozenTarget(null);
      throw error;
    }
  }

  return frozenTarget ?? target;
}
