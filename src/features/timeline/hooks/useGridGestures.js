import { useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { shallow } from 'zustand/shallow';

import { HOLD_DURATION_MS, useHoldAndDrag } from './useHoldAndDrag.js';
import { useOpenScreen } from './useOpenScreen.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { useRecordReader } from '../../../hooks/useRecords.js';
import { findDragOrigin, planDrag } from '../dragPlans.js';
import { useTimeline } from '../TimelineContext.jsx';

const AUTO_SCROLL_AXES = ['x', 'y'];
const MAX_TAP_DISTANCE = 10;
/** How long the highlight of a tapped bar or cell shows before the form opens. */
const TAP_FEEDBACK_MS = 90;

/** `dropReservation(plan)` receives the plan of a released bar, and may return a promise. */
export function useGridGestures(dropReservation) {
  const { store, viewport } = useTimeline();
  const readRecords = useRecordReader();
  const playHaptic = useHaptics();
  const openScreen = useOpenScreen();

  const readGrid = useCallback(
    () => ({ ...readRecords(), range: store.getState().range }),
    [readRecords, store],
  );

  const openReservation = useCallback(
    ({ id }) => {
      playHaptic('light');
      store.setState({ highlightedReservationId: id });
      setTimeout(() => openScreen('ReservationEdit', { reservationId: id }), TAP_FEEDBACK_MS);
    },
    [store, playHaptic, openScreen],
  );

  const finishPlan = useCallback(
    async (isCompleted) => {
      const plan = store.getState().dragPlan;
      if (isCompleted && plan?.type === 'select') {
        const { unitId, checkIn, checkOut } = plan;
        openScreen('ReservationEdit', { unitId, checkIn, checkOut });
      } else if (isCompleted && plan) {
        await dropReservation(plan);
      }
      store.setState({ dragOrigin: null, dragPlan: null });
    },
    [store, openScreen, dropReservation],
  );

  const beginDrag = useCallback(
    (startPoint) => {
      const dragOrigin = findDragOrigin(startPoint, readGrid());
      if (!dragOrigin) {
        return null;
      }

      function updatePlan(point, hapticKind = 'selection') {
        const dragPlan = planDrag(dragOrigin, point, readGrid());
        if (!shallow(dragPlan, store.getState().dragPlan)) {
          playHaptic(hapticKind);
          store.setState({ dragOrigin, dragPlan });
        }
      }

      store.setState({ dragStartOffset: viewport.getOffset(), highlightedReservationId: null });
      updatePlan(startPoint, 'medium');
      return { onMove: updatePlan, onEnd: finishPlan };
    },
    [store, viewport, readGrid, playHaptic, finishPlan],
  );

  const tapGesture = useMemo(() => {
    function handleTap(point) {
      const origin = findDragOrigin(point, readGrid());
      // On Android the background's gesture also receives touches on a bar's transparent margin.
      if (origin?.reservation) {
        openReservation(origin.reservation);
      } else if (origin) {
        playHaptic('light');
        store.setState({ dragPlan: planDrag(origin, point, readGrid()) });
        setTimeout(() => finishPlan(true), TAP_FEEDBACK_MS);
      }
    }

    return Gesture.Tap()
      .runOnJS(true)
      .maxDuration(HOLD_DURATION_MS)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => handleTap({ x, y }));
  }, [store, readGrid, playHaptic, openReservation, finishPlan]);

  const dragGesture = useHoldAndDrag(AUTO_SCROLL_AXES, beginDrag);
  return { dragGesture, tapGesture, openReservation };
}
