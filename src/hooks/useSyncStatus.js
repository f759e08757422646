import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSyncEngine } from '../contexts/SyncContext.jsx';
import { selectSyncStatus } from '../stores/syncStore.js';

/**
 * Returns `{ isOnline, isServerReachable, isSyncing, hasCompletedFirstSync, pendingCount,
 * rejectedCount }`. Every save changes it several times, so a costly component passes `selector` to
 * read one field.
 */
export function useSyncStatus(selector = (status) => status) {
  return useStore(
    useSyncEngine().syncStore,
    useShallow((state) => selector(selectSyncStatus(state))),
  );
}
