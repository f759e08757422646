import { planEpochRecovery } from './epochRecovery.js';
import { fetchChangePage } from '../services/api/syncApi.js';

/** Fetches every page after the replica's cursor, or from the start if the sync epoch changed. */
async function fetchAllChanges({ replica, apiClient, signal }) {
  let { cursor, syncEpoch } = replica.getCheckpoint();
  let changes = [];
  for (;;) {
    const page = await fetchChangePage(apiClient, cursor, signal);
    const isCursorValid = cursor === null || page.syncEpoch === syncEpoch;
    changes = isCursorValid ? changes.concat(page.changes) : [];
    cursor = isCursorValid ? page.cursor : null;
    syncEpoch = page.syncEpoch;
    if (isCursorValid && !page.hasMore) {
      const serverClockOffsetMs = Date.parse(page.serverTime) - replica.getDeviceTime();
      return { changes, checkpoint: { cursor, syncEpoch, serverClockOffsetMs } };
    }
  }
}

/** Applies all pages at once. The checkpoint is written last, so that a crash repeats the pull. */
export async function pullChanges({ replica, apiClient, signal }) {
  const { changes, checkpoint } = await fetchAllChanges({ replica, apiClient, signal });
  await replica.runUpdate(async (writer) => {
    const previousEpoch = replica.getCheckpoint().syncEpoch;
    if (previousEpoch !== null && previousEpoch !== checkpoint.syncEpoch) {
      const { drafts, removals } = planEpochRecovery(replica, changes);
      await writer.appendMutations(drafts);
      await writer.writeServerChanges(removals);
    }
    await writer.writeServerChanges(changes);
    await writer.writeCheckpoint(checkpoint);
  });
}
