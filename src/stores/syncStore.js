import { createStore } from 'zustand/vanilla';

const SIGNED_OUT_STATE = {
  isServerReachable: true,
  isSyncRunning: false,
  hasCompletedFirstSync: false,
  pendingCount: 0,
  rejectedMutations: [],
};

/** Holds the state of the connection and of the outbox. */
export function createSyncStore() {
  return createStore((set) => ({
    ...SIGNED_OUT_STATE,
    isOnline: true,
    clearSyncState: () => set(SIGNED_OUT_STATE),
  }));
}

export function selectSyncStatus(state) {
  const { isOnline, isServerReachable, hasCompletedFirstSync, pendingCount } = state;
  // A routine poll does not count as syncing, so that it re-renders nothing.
  const isOutOfDate = pendingCount > 0 || !hasCompletedFirstSync || !isServerReachable;
  return {
    isOnline,
    isServerReachable,
    isSyncing: state.isSyncRunning && isOutOfDate,
    hasCompletedFirstSync,
    pendingCount,
    rejectedCount: state.rejectedMutations.length,
  };
}
