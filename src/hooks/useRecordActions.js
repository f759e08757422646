import { useSyncEngine } from '../contexts/SyncContext.jsx';

/** Returns the functions of `sync/recordActions.js`, whose identities never change. */
export function useRecordActions() {
  return useSyncEngine().recordActions;
}
