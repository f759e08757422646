import { useEffect, useMemo, useState } from 'react';

import { useCalendarFeeds, useRejectedMutations, useReservations } from './useRecords.js';
import { holdsNights } from '../domain/reservations.js';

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

/** Returns everything that "Needs attention" lists. */
export function useAttentionItems() {
  const reservations = useReservations();
  const conflicts = useMemo(
    () => reservations.filter((reservation) => reservation.hasConflict && holdsNights(reservation)),
    [reservations],
  );
  return { conflicts, rejections: useRejectedMutations(), failingFeeds: useFailingFeeds() };
}
