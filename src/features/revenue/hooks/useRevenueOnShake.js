import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState, Keyboard } from 'react-native';

import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useHaptics } from '../../../hooks/useHaptics.js';

const REVENUE_ROUTE_NAMES = ['Revenue', 'RevenueChart'];

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppInBackground = () => AppState.currentState === 'background';

/**
 * Pushes Revenue above the current screen on a shake. Call it outside every navigator, where
 * `useNavigation` returns the container's ref. The sensor is off while the app is in the background.
 */
export function useRevenueOnShake() {
  const navigationContainer = useNavigation();
  const { shakeDetector } = useServices();
  const playHaptic = useHaptics();
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);

  useEffect(() => {
    if (isInBackground) {
      return undefined;
    }
    return shakeDetector.subscribe(() => {
      if (!REVENUE_ROUTE_NAMES.includes(navigationContainer.getCurrentRoute().name)) {
        Keyboard.dismiss();
        playHaptic('medium');
        navigationContainer.dispatch(StackActions.push('RevenueChart'));
      }
    });
  }, [isInBackground, navigationContainer, shakeDetector, playHaptic]);
}
