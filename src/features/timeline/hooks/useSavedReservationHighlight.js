import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { hasNightInRange } from '../../../domain/reservations.js';
import { useRecordReader } from '../../../hooks/useRecords.js';
import { findMovedReservation } from '../placements.js';
import { useTimeline } from '../TimelineContext.jsx';

const HIGHLIGHT_DURATION_MS = 2_000;

/**
 * On return from a reservation form that was opened over the timeline, scrolls to the reservation
 * if it is new or has moved, and highlights its bar for a moment.
 */
export function useSavedReservationHighlight() {
  const navigation = useNavigation();
  const { store, viewport } = useTimeline();
  const readRecords = useRecordReader();
  const reservationsBeforeEditRef = useRef(null);

  useEffect(
    () =>
      navigation.getParent().addListener('state', ({ data: { state } }) => {
        const tabs = navigation.getState();
        const isTimelineTab = tabs.routes[tabs.index].name === 'Timeline';
        if (isTimelineTab && state.routes[state.index].name === 'ReservationEdit') {
          reservationsBeforeEditRef.current ??= readRecords().reservationsByUnitId;
        }
      }),
    [navigation, readRecords],
  );

  useFocusEffect(
    useCallback(() => {
      const { units, reservationsByUnitId } = readRecords();
      const previousByUnitId = reservationsBeforeEditRef.current ?? reservationsByUnitId;
      reservationsBeforeEditRef.current = null;
      const reservation = findMovedReservation(previousByUnitId, reservationsByUnitId);
      if (reservation) {
        if (!hasNightInRange(reservation, viewport.getVisibleRange())) {
          viewport.showDate(reservation.checkIn);
        }
        viewport.showRow(units.findIndex(({ id }) => id === reservation.unitId));
        store.setState({ highlightedReservationId: reservation.id });
      }

      const clearHighlight = () => store.setState({ highlightedReservationId: null });
      const timeoutId = setTimeout(clearHighlight, HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }, [store, viewport, readRecords]),
  );
}
