import { useSyncStatus } from './useSyncStatus.js';

/** Whether the device has a network and the last sync reached the server. */
export function useIsConnected() {
  return useSyncStatus((status) => status.isOnline && status.isServerReachable);
}
