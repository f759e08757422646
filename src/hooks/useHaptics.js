import { useCallback } from 'react';

import { useSettings } from './useRecords.js';
import { useServices } from '../contexts/ServicesContext.jsx';

/** Returns `playHaptic(kind)`, which does nothing while vibration is off in the settings. */
export function useHaptics() {
  const { haptics } = useServices();
  const { vibrationOn } = useSettings();
  return useCallback(
    (kind) => {
      if (vibrationOn) {
        haptics.play(kind);
      }
    },
    [haptics, vibrationOn],
  );
}
