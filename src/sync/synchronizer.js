import { pullChanges } from './pull.js';
import { createPusher } from './push.js';
import { eraseExpiredTombstones } from './tombstones.js';
import { ApiError, isUnauthorizedError, NetworkError } from '../services/api/apiErrors.js';

/** Returns the error to report for a failed sync, or `null` for a lost connection or session. */
function buildCrashReport(error) {
  if (error instanceof NetworkError) {
    return error.status >= 500 ? new Error(`Sync call failed: status=${error.status}`) : null;
  }
  if (error instanceof ApiError) {
    // The API's message can name a guest, so only the status and the code are reported.
    return isUnauthorizedError(error)
      ? null
      : new Error(`Sync call failed: status=${error.status} code=${error.code}`);
  }
  return error;
}

/**
 * Whether `mutation` builds on records that a restore from backup could have removed. Its response
 * would replace the device's newer copy before a pull revealed the restore.
 */
function dependsOnServerRecords({ type, entity }) {
  return type === 'swap' || entity === 'settings' || entity === 'payment';
}

/** Returns `runSync(signal)`, which pushes the outbox of `replica` and then pulls. */
export function createSynchronizer({ services, replica, apiClient, syncStore, onEditOverridden }) {
  let lastReportMessage = null;

  /** Reports a failure once, however often it repeats before the next successful sync. */
  function reportFailure(error) {
    const report = buildCrashReport(error);
    if (report && report.message !== lastReportMessage) {
      lastReportMessage = report.message;
      services.crashReporter.captureError(report);
    }
  }

  const pushMutations = createPusher({
    replica,
    apiClient,
    onEditOverridden,
    onRejection: reportFailure,
  });

  async function runSync(signal) {
    try {
      if (replica.listSendableMutations().some(dependsOnServerRecords)) {
        await pullChanges({ replica, apiClient, signal });
      }
      await pushMutations(signal);
      await pullChanges({ replica, apiClient, signal });
      await eraseExpiredTombstones(replica);
      lastReportMessage = null;
      syncStore.setState({ isServerReachable: true });
    } catch (error) {
      if (!signal?.aborted) {
        reportFailure(error);
        syncStore.setState({ isServerReachable: false });
      }
      throw error;
    }
  }

  return { runSync, getCursor: () => replica.getCheckpoint().cursor };
}
