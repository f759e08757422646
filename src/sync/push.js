import { listOrphanedPayments } from './orphanedPayments.js';
import { matchesServerRecord } from './recordComparison.js';
import { ApiError } from '../services/api/apiErrors.js';
import { sendMutation } from '../services/api/syncApi.js';
import { listMutationRecords, listSupersededMutations } from '../stores/mutations.js';

const MAX_SERVER_ERROR_COUNT = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 429];

function isRejectionStatus(status) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

function isMutationApplied(replica, mutation) {
  return listMutationRecords(mutation).every((record) => {
    const serverRecord = replica.getServerRecord(mutation.entity, record.id);
    return mutation.type === 'swap'
      ? record.unitId === serverRecord?.unitId
      : matchesServerRecord(mutation.entity, record, serverRecord);
  });
}

/**
 * Returns `pushMutations(signal)`, which sends the outbox in order and throws at the first failure
 * that a retry can cure. `onEditOverridden` is called when an edit loses to another device's.
 */
export function createPusher({ replica, apiClient, onEditOverridden, onRejection }) {
  const serverErrorCounts = new WeakMap();

  function countServerError(mutation) {
    serverErrorCounts.set(mutation, (serverErrorCounts.get(mutation) ?? 0) + 1);
    return serverErrorCounts.get(mutation);
  }

  function acknowledgeMutation(mutation, storedRecords) {
    const changes = listMutationRecords(mutation).map(({ id }) => ({
      entity: mutation.entity,
      id,
      record: storedRecords.find((record) => record.id === id),
    }));
    return replica.runUpdate(async (writer) => {
      await writer.writeServerChanges(changes);
      const isOverridden =
        !isMutationApplied(replica, mutation) &&
        !listSupersededMutations(replica.listMutations()).includes(mutation);
      await writer.removeMutations([mutation]);
      await writer.removeMutations(listOrphanedPayments(replica, mutation));
      if (isOverridden) {
        onEditOverridden();
      }
    });
  }

  async function handleSendError(mutation, error) {
    const isFinal =
      error instanceof ApiError &&
      (isRejectionStatus(error.status) ||
        (error.status === 500 && countServerError(mutation) >= MAX_SERVER_ERROR_COUNT));
    if (!isFinal) {
      throw error;
    }
    const { code, message, fields } = error;
    await replica.runUpdate((writer) => writer.rejectMutation(mutation, { code, message, fields }));
    onRejection(error);
  }

  return async function pushMutations(signal) {
    for (;;) {
      const [mutation] = replica.listSendableMutations();
      if (!mutation) {
        return;
      }
      await sendMutation(apiClient, mutation, signal).then(
        (storedRecords) => acknowledgeMutation(mutation, storedRecords),
        (error) => handleSendError(mutation, error),
      );
    }
  };
}
