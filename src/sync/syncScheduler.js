import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';

import { calculateBackoffDelay } from './backoff.js';
import { subscribeToChanges } from './changeNotifications.js';

const SYNC_QUERY_KEY = ['sync'];
const POLL_INTERVAL_MS = 30_000;

/**
 * Runs `synchronizer.runSync` now, on foreground, reconnect and change notifications, and every
 * 30 s in the foreground. One sync runs at a time, and a failed one is retried with backoff.
 */
export function startSyncScheduler({ services, queryClient, syncStore, synchronizer }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let activeAttempt = null;
  let isRerunRequested = false;
  let unsubscribeFromChanges = null;

  async function runAttempt() {
    syncStore.setState({ isSyncRunning: true });
    try {
      do {
        isRerunRequested = false;
        await synchronizer.runSync(signal);
      } while (isRerunRequested);
      // react-query treats `undefined` as a missing result.
      return null;
    } finally {
      activeAttempt = null;
      syncStore.setState({ isSyncRunning: false });
    }
  }

  const observer = new QueryObserver(queryClient, {
    queryKey: SYNC_QUERY_KEY,
    queryFn: () => (activeAttempt ??= runAttempt()),
    retry: true,
    retryDelay: (failureCount, error) =>
      Math.max(calculateBackoffDelay(failureCount), error.retryAfterMs ?? 0),
    networkMode: 'online',
    gcTime: Infinity,
    refetchInterval: POLL_INTERVAL_MS,
    // `handleActivityChange` covers both, and also interrupts a backoff delay.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });

  async function waitForAttempt() {
    await Promise.allSettled([activeAttempt]);
  }

  /** Resolves when the sync has succeeded or failed once; while offline, at once. */
  async function requestSync() {
    if (activeAttempt) {
      isRerunRequested = true;
    } else if (!signal.aborted) {
      queryClient.cancelQueries({ queryKey: SYNC_QUERY_KEY });
      observer.refetch();
    }
    await waitForAttempt();
  }

  async function handleNotification(cursor) {
    // The running sync usually pulls this change, such as when it is the device's own write.
    await waitForAttempt();
    if (cursor !== synchronizer.getCursor() || !syncStore.getState().isServerReachable) {
      await requestSync();
    }
  }

  function setSubscribed(isSubscribed) {
    unsubscribeFromChanges?.();
    unsubscribeFromChanges = isSubscribed
      ? subscribeToChanges({ services, onCursor: handleNotification, onTokenRejected: requestSync })
      : null;
  }

  function isAppActive() {
    return onlineManager.isOnline() && focusManager.isFocused();
  }

  function handleActivityChange() {
    setSubscribed(isAppActive());
    if (isAppActive()) {
      requestSync();
    }
  }

  const unsubscribers = [
    observer.subscribe(() => {}),
    onlineManager.subscribe(handleActivityChange),
    focusManager.subscribe(handleActivityChange),
  ];
  setSubscribed(isAppActive());

  function stop() {
    abortController.abort();
    setSubscribed(false);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    queryClient.removeQueries({ queryKey: SYNC_QUERY_KEY });
  }

  return { requestSync, stop };
}
