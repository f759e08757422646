import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../contexts/ThemeContext.jsx';

/** Returns a shared value that animates from 0 to 1 on mount, or jumps under reduced motion. */
export function useEntryProgress() {
  const duration = useTheme().durations.medium;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic) }));
  }, [progress, duration]);
  return progress;
}
