import { useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHoldAndDrag } from './useHoldAndDrag.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { useRecordReader } from '../../../hooks/useRecords.js';
import { getRowIndexAt, ROW_HEIGHT } from '../geometry.js';
import { useTimeline } from '../TimelineContext.jsx';

export const SWIPE_DISTANCE = 44;
const SWIPE_ACTIVATION_DISTANCE = 8;
const AUTO_SCROLL_AXES = ['y'];

function useReorderGesture(onMove) {
  const { store, viewport } = useTimeline();
  const readRecords = useRecordReader();
  const playHaptic = useHaptics();

  const beginDrag = useCallback(
    (startPoint) => {
      const { units } = readRecords();
      const fromIndex = getRowIndexAt(startPoint.y, units.length);
      const centerOffsetY = (fromIndex + 0.5) * ROW_HEIGHT - startPoint.y;
      let toIndex = fromIndex;
      playHaptic('medium');
      store.setState({
        unitDrag: { units, fromIndex, toIndex },
        dragStartOffset: viewport.getOffset(),
      });

      return {
        onMove(point) {
          const rowIndex = getRowIndexAt(point.y + centerOffsetY, units.length);
          if (rowIndex !== toIndex) {
            toIndex = rowIndex;
            playHaptic('selection');
            store.setState({ unitDrag: { units, fromIndex, toIndex } });
          }
        },
        async onEnd(isCompleted) {
          if (isCompleted && toIndex !== fromIndex) {
            await onMove(units, fromIndex, toIndex);
          }
          store.setState({ unitDrag: null });
        },
      };
    },
    [store, viewport, readRecords, playHaptic, onMove],
  );

  return useHoldAndDrag(AUTO_SCROLL_AXES, beginDrag);
}

/**
 * Returns the `gesture` of the unit column, and the shared values of a swipe. A hold and drag calls
 * `onMove(units, fromIndex, toIndex)`, and a swipe to the right calls `onAction('edit', rowIndex)`.
 */
export function useUnitGestures({ onMove, onAction }) {
  const playHaptic = useHaptics();
  const reorderGesture = useReorderGesture(onMove);
  const swipeRowIndex = useSharedValue(0);
  const swipeDistance = useSharedValue(0);

  const gesture = useMemo(() => {
    function editRow(rowIndex) {
      playHaptic('light');
      onAction('edit', rowIndex);
    }

    const swipeGesture = Gesture.Pan()
      .activeOffsetX(SWIPE_ACTIVATION_DISTANCE)
      .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
      .onBegin(({ y }) => swipeRowIndex.set(Math.floor(y / ROW_HEIGHT)))
      .onUpdate(({ translationX }) => swipeDistance.set(Math.max(0, translationX)))
      .onEnd(({ translationX }, isCompleted) => {
        if (isCompleted && translationX >= SWIPE_DISTANCE) {
          scheduleOnRN(editRow, swipeRowIndex.get());
        }
        swipeDistance.set(withTiming(0));
      });
    return Gesture.Race(reorderGesture, swipeGesture);
  }, [reorderGesture, swipeRowIndex, swipeDistance, playHaptic, onAction]);

  return { gesture, swipeRowIndex, swipeDistance };
}
