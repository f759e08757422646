import { useStore } from 'zustand';

import { useSyncEngine } from '../contexts/SyncContext.jsx';

/** Returns `{ owner, expiredEmail }`; `owner` is `null` while signed out. */
export function useSession() {
  return useStore(useSyncEngine().sessionStore);
}

/** Returns the functions of `sync/sessionActions.js`, whose identities never change. */
export function useSessionActions() {
  return useSyncEngine().sessionActions;
}
