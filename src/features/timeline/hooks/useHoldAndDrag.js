import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { createDragTracker } from '../dragTracker.js';
import { useTimeline } from '../TimelineContext.jsx';

export const HOLD_DURATION_MS = 300;
const PRESS_DELAY_MS = 50;

/**
 * Props of a Pressable that can also be held and dragged: the start of a scroll does not show as a
 * press, and the end of a hold does not call `onPress`.
 */
export const DRAGGABLE_PRESS_PROPS = {
  unstable_pressDelay: PRESS_DELAY_MS,
  delayLongPress: HOLD_DURATION_MS - PRESS_DELAY_MS,
  onLongPress: () => {},
};

/**
 * Returns a gesture that activates after a hold, so that a plain drag still scrolls. It updates
 * `dragTranslation` on the UI thread. `createDragTracker` describes `axes` and `beginDrag`.
 */
export function useHoldAndDrag(axes, beginDrag) {
  const { viewport, dragTranslation } = useTimeline();
  const { startDrag, moveDrag, endDrag } = useMemo(
    () => createDragTracker(viewport, axes, beginDrag),
    [viewport, axes, beginDrag],
  );
  useEffect(() => () => endDrag(false), [endDrag]);

  return useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(HOLD_DURATION_MS)
        .maxPointers(1)
        .onStart(({ x, y }) => {
          dragTranslation.set({ x: 0, y: 0 });
          scheduleOnRN(startDrag, { x, y });
        })
        .onUpdate(({ translationX, translationY }) => {
          const translation = { x: translationX, y: translationY };
          dragTranslation.set(translation);
          scheduleOnRN(moveDrag, translation);
        })
        .onEnd((_event, isCompleted) => scheduleOnRN(endDrag, isCompleted)),
    [dragTranslation, startDrag, moveDrag, endDrag],
  );
}
