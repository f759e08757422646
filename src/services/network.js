import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetwork() {
  // NetInfo's reachability check polls a Google host; sync detects an unreachable API by itself.
  configure({ reachabilityShouldRun: () => false });
  let isOnline = true;

  return {
    /** Calls `listener` synchronously with the last known state, then on every change. */
    subscribe(listener) {
      listener(isOnline);
      return addEventListener(({ isConnected }) => {
        // `isConnected` is null while the state is unknown.
        isOnline = isConnected !== false;
        listener(isOnline);
      });
    },
  };
}
