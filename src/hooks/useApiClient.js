import { useSyncEngine } from '../contexts/SyncContext.jsx';

/** For features that work only online. Synced records go through `useRecordActions`. */
export function useApiClient() {
  return useSyncEngine().apiClient;
}
