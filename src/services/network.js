import { addEventListener, configure } from '@react-native-community/netinfo';

import { subscribeToForeground } from '../utils/subscribeToForeground.js';

async function isApiResponding(apiUrl) {
  try {
    await fetch(`${apiUrl}/health`);
    return true;
  } catch {
    return false;
  }
}

export function createNetwork(apiUrl) {
  // NetInfo's reachability check polls a Google host; sync detects an unreachable API by itself.
  configure({ reachabilityShouldRun: () => false });
  let isOnline = true;

  return {
    /** Calls `listener` synchronously with the last known state, then on every change. */
    subscribe(listener) {
      function setOnline(nextIsOnline) {
        isOnline = nextIsOnline;
        listener(isOnline);
      }

      /** NetInfo can miss a reconnection in the background, and its `refresh` reads a cache. */
      async function verifyOfflineState() {
        if (!isOnline && (await isApiResponding(apiUrl))) setOnline(true);
      }

      listener(isOnline);
      const unsubscribers = [
        // `isConnected` is null while the state is unknown.
        addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
        subscribeToForeground(verifyOfflineState),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
