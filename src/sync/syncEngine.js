import { onlineManager, QueryClient } from '@tanstack/react-query';

import { createRecordActions } from './recordActions.js';
import { createSessionActions } from './sessionActions.js';
import { createSessionManager } from './sessionManager.js';
import { createApiClient } from '../services/api/apiClient.js';
import { createRecordStore } from '../stores/recordStore.js';
import { createSessionStore } from '../stores/sessionStore.js';
import { createSyncStore } from '../stores/syncStore.js';

/** Synced records live in the stores, so react-query keeps nothing after an unmount. */
const DEFAULT_QUERY_OPTIONS = {
  queries: { gcTime: 0 },
  mutations: {
    // Not 0, because react-query repeats this timer while an unobserved mutation is pending.
    gcTime: 200,
    // Offline, an online-only write fails with a message instead of running at some later time.
    networkMode: 'always',
  },
};

/**
 * Builds the data layer of one device. It renders nothing and imports no native module, so it also
 * runs in plain Node.
 *
 * Call `restoreSession()` first. Then either `startSync()`, which syncs automatically until the
 * function that it returns is called, or `runSync()` for exactly one push and pull.
 */
export function createSyncEngine(
  services,
  { onEditOverridden = () => {}, getDeviceTime = () => Date.now() } = {},
) {
  const stores = {
    sessionStore: createSessionStore(),
    recordStore: createRecordStore(),
    syncStore: createSyncStore(),
  };
  const queryClient = new QueryClient({ defaultOptions: DEFAULT_QUERY_OPTIONS });
  const apiClient = createApiClient({
    apiUrl: services.config.apiUrl,
    httpAdapter: services.httpAdapter,
    tokenStorage: services.tokenStorage,
    onSessionExpired: ({ code }) =>
      code === 'account_deleted' ? sessionManager.endSession() : sessionManager.expireSession(),
  });
  const sessionManager = createSessionManager({
    ...stores,
    services,
    queryClient,
    apiClient,
    onEditOverridden,
    getDeviceTime,
  });
  const { getReplica, requestSync, restoreSession, runSync } = sessionManager;

  function startSync() {
    const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
      stores.syncStore.setState({ isOnline });
      onlineManager.setOnline(isOnline);
    });
    sessionManager.setSchedulingEnabled(true);
    return function stopSync() {
      sessionManager.setSchedulingEnabled(false);
      unsubscribeFromNetwork();
    };
  }

  return {
    ...stores,
    queryClient,
    apiClient,
    recordActions: createRecordActions({ getReplica, requestSync, createId: services.createId }),
    sessionActions: createSessionActions({ services, apiClient, sessionManager }),
    restoreSession,
    startSync,
    runSync,
  };
}
