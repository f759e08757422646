import { createSynchronizer } from './synchronizer.js';
import { startSyncScheduler } from './syncScheduler.js';
import { eraseExpiredTombstones } from './tombstones.js';
import { openReplica } from '../stores/replica.js';
import { readLastOwner, removeOwnerData, writeLastOwner } from '../stores/sessionStore.js';
import { createTaskQueue } from '../utils/taskQueue.js';

/**
 * Opens and closes the signed-in owner's replica and its sync scheduler. On the device, a session
 * is the last owner plus tokens; a last owner without tokens is an expired session.
 */
export function createSessionManager(dependencies) {
  const { services, queryClient, sessionStore, recordStore, syncStore } = dependencies;
  const { storage, tokenStorage } = services;
  const enqueueTransition = createTaskQueue();
  let replica = null;
  let synchronizer = null;
  let scheduler = null;
  let isSchedulingEnabled = false;
  let isSyncPaused = false;

  function updateScheduler() {
    if (synchronizer && isSchedulingEnabled && !isSyncPaused) {
      scheduler ??= startSyncScheduler({ ...dependencies, synchronizer });
    } else {
      scheduler?.stop();
      scheduler = null;
    }
  }

  async function openOwnerData(owner) {
    replica = await openReplica({ ...dependencies, ownerId: owner.id });
    // A full disk must not keep the owner from reading their records.
    await eraseExpiredTombstones(replica).catch(services.crashReporter.captureError);
    synchronizer = createSynchronizer({ ...dependencies, replica });
    sessionStore.setState({ owner, expiredEmail: null });
    updateScheduler();
  }

  async function closeOwnerData() {
    synchronizer = null;
    updateScheduler();
    await replica?.close();
    replica = null;
    await tokenStorage.clearTokens();
  }

  function clearStores(expiredEmail) {
    sessionStore.setState({ owner: null, expiredEmail });
    recordStore.getState().clearRecords();
    syncStore.getState().clearSyncState();
    queryClient.clear();
  }

  async function restoreSession() {
    const [owner, tokens] = await Promise.all([
      readLastOwner(storage),
      // Android's keystore can fail to decrypt the tokens. A new sign-in replaces them.
      tokenStorage.getTokens().catch(services.crashReporter.captureError),
    ]);
    if (!owner || !tokens) {
      clearStores(owner?.email ?? null);
    } else if (!replica) {
      await openOwnerData(owner);
    }
  }

  async function startSession({ owner, accessToken, refreshToken }) {
    // In this order, a crash never pairs one owner's outbox with another owner's tokens.
    await closeOwnerData();
    await writeLastOwner(storage, owner);
    await tokenStorage.setTokens({ accessToken, refreshToken });
    recordStore.getState().clearRecords();
    await openOwnerData(owner);
  }

  /** Shows Sign-in, and keeps the records and the outbox for the same owner's next sign-in. */
  async function expireSession() {
    const { owner, expiredEmail } = sessionStore.getState();
    try {
      await closeOwnerData();
    } finally {
      clearStores(owner?.email ?? expiredEmail);
    }
  }

  /** Shows Sign-in, and removes the owner's data from the device. */
  async function endSession() {
    const { owner } = sessionStore.getState();
    if (!owner) {
      return;
    }
    try {
      await closeOwnerData();
      await removeOwnerData(storage, owner.id);
    } finally {
      clearStores(null);
    }
  }

  function getReplica() {
    if (!replica) {
      throw new Error('No owner is signed in.');
    }
    return replica;
  }

  function setSchedulingEnabled(isEnabled) {
    isSchedulingEnabled = isEnabled;
    updateScheduler();
  }

  async function runWithSyncPaused(task) {
    isSyncPaused = true;
    updateScheduler();
    try {
      await task();
    } finally {
      isSyncPaused = false;
      updateScheduler();
    }
  }

  return {
    restoreSession: () => enqueueTransition(restoreSession),
    startSession: (session) => enqueueTransition(() => startSession(session)),
    expireSession: () => enqueueTransition(expireSession),
    endSession: () => enqueueTransition(endSession),
    getReplica,
    setSchedulingEnabled,
    runWithSyncPaused,
    requestSync: async () => scheduler?.requestSync(),
    runSync: () => synchronizer.runSync(),
  };
}
