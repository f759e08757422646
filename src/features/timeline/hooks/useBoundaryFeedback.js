import { useEffect } from 'react';

import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { useSettings } from '../../../hooks/useRecords.js';
import { createFeedbackLimiter, getBoundaryKind } from '../boundaries.js';
import { useTimeline } from '../TimelineContext.jsx';

const HAPTIC_KINDS = { day: 'selection', month: 'medium', year: 'heavy' };

/** Plays a sound and a vibration when the owner scrolls across a day, month or year boundary. */
export function useBoundaryFeedback() {
  const { store } = useTimeline();
  const { sounds } = useServices();
  const { soundOn } = useSettings();
  const playHaptic = useHaptics();

  useEffect(() => {
    const shouldPlay = createFeedbackLimiter();
    return store.subscribe(({ focusDate, isJumping, dragOrigin }, previousState) => {
      if (focusDate === previousState.focusDate || isJumping || dragOrigin) {
        return;
      }
      const kind = getBoundaryKind(previousState.focusDate, focusDate);
      if (shouldPlay(kind, performance.now())) {
        playHaptic(HAPTIC_KINDS[kind]);
        if (soundOn) {
          sounds.play(kind);
        }
      }
    });
  }, [store, sounds, soundOn, playHaptic]);
}
