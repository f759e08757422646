import { useEffect, useMemo, useState } from 'react';

import { useCalendarFeeds, useRejectedMutations, useReservationsByUnitId } from './useRecords.js';
import { findOverlappingReservation } from '../domain/overlap.js';

const FEED_FAILURE_THRESHOLD_MS = 3_600_000;
const CLOCK_INTERVAL_MS = 60_000;

/** Returns the calendar feeds that have failed for `FEED_FAILURE_THRESHOLD_MS` or longer. */
function useFailingFeeds() {
  const feeds = useCalendarFeeds();
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return feeds.filter(
    ({ failingSince }) =>
      failingSince && currentTime - Date.parse(failingSince) >= FEED_FAILURE_THRESHOLD_MS,
  );
}

/** `hasConflict` is set by the server, so it outlasts an overlap that the owner ends offline. */
function listConflicts(unitReservations) {
  return unitReservations.filter(
    (reservation) =>
      reservation.hasConflict && findOverlappingReservation(unitReservations, reservation),
  );
}

/** Returns everything that "Needs attention" lists. */
export function useAttentionItems() {
  const reservationsByUnitId = useReservationsByUnitId();
  const conflicts = useMemo(
    () => [...reservationsByUnitId.values()].flatMap(listConflicts),
    [reservationsByUnitId],
  );
  return { conflicts, rejections: useRejectedMutations(), failingFeeds: useFailingFeeds() };
}
