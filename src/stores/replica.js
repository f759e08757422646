import { shallow } from 'zustand/vanilla/shallow';

import { applyMutation, listMutationRecords, listSupersededMutations } from './mutations.js';
import { loadMutationTable } from './mutationTable.js';
import { loadServerRecordTable } from './serverRecordTable.js';
import { mapEntities } from '../domain/entities.js';
import { createTaskQueue } from '../utils/taskQueue.js';

/**
 * Opens one owner's data on this device: the server's records and the owner's mutations. It keeps
 * `recordStore` equal to the server's records overlaid with the pending mutations.
 */
export async function openReplica({ services, ownerId, recordStore, syncStore, getDeviceTime }) {
  const { storage, createId, crashReporter } = services;
  const onCorruptRows = (rowCount) =>
    crashReporter.captureError(new Error(`Skipped corrupt storage rows: rowCount=${rowCount}`));
  const [serverRecords, mutationTable] = await Promise.all([
    loadServerRecordTable({ storage, ownerId, onCorruptRows }),
    loadMutationTable({ storage, ownerId, createId, onCorruptRows }),
  ]);
  const { listMutations } = mutationTable;
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  /** The server's version of each record that changed since the last `publishChanges`. */
  let dirtyRecords = mapEntities(() => new Map());

  function markMutationsDirty(mutations) {
    for (const mutation of mutations) {
      for (const { id } of listMutationRecords(mutation)) {
        dirtyRecords[mutation.entity].set(id, serverRecords.getRecord(mutation.entity, id));
      }
    }
  }

  function hasActiveServerRecord(entity, id) {
    return serverRecords.getRecord(entity, id)?.deletedAt === null;
  }

  /** Returns the outbox in order, without payments that wait for their reservation to be stored. */
  function listSendableMutations() {
    const unsentReservationIds = new Set(
      listMutations()
        .filter(({ entity, type }) => entity === 'reservation' && type === 'put')
        .map(({ recordId }) => recordId),
    );
    const isWaiting = ({ entity, record }) =>
      entity === 'payment' &&
      unsentReservationIds.has(record.reservationId) &&
      !hasActiveServerRecord('reservation', record.reservationId);
    return listMutations().filter((mutation) => !mutation.error && !isWaiting(mutation));
  }

  function publishChanges() {
    const changedRecords = dirtyRecords;
    dirtyRecords = mapEntities(() => new Map());
    for (const mutation of listMutations().filter(({ error }) => !error)) {
      const records = changedRecords[mutation.entity];
      for (const record of listMutationRecords(mutation)) {
        if (records.has(record.id)) {
          records.set(record.id, applyMutation(records.get(record.id), mutation, record));
        }
      }
    }
    recordStore.getState().applyChanges(changedRecords);

    const rejections = listMutations().filter(({ error }) => error);
    syncStore.setState(({ rejectedMutations }) => ({
      hasCompletedFirstSync: serverRecords.getCheckpoint().syncEpoch !== null,
      pendingCount: listSendableMutations().length,
      rejectedMutations: shallow(rejectedMutations, rejections) ? rejectedMutations : rejections,
    }));
  }

  async function removeSupersededRejections() {
    if (listMutations().some(({ error }) => error)) {
      const superseded = listSupersededMutations(listMutations());
      await mutationTable.removeMutations(superseded.filter(({ error }) => error));
    }
  }

  const writer = {
    writeCheckpoint: serverRecords.writeCheckpoint,
    async writeServerChanges(changes) {
      await serverRecords.writeChanges(changes);
      changes.forEach(({ entity, id, record }) => dirtyRecords[entity].set(id, record));
    },
    async appendMutations(drafts) {
      await mutationTable.appendMutations(drafts);
      markMutationsDirty(drafts);
      await removeSupersededRejections();
    },
    async rejectMutation(mutation, error) {
      await mutationTable.rejectMutation(mutation, error);
      markMutationsDirty([mutation]);
      await removeSupersededRejections();
    },
    async removeMutations(mutations) {
      await mutationTable.removeMutations(mutations);
      markMutationsDirty(mutations);
    },
  };

  /** Runs `task(writer)` after all earlier updates, then publishes its writes to the stores. */
  function runUpdate(task) {
    return enqueueTask(async () => {
      if (isClosed) {
        throw new Error('Cannot update a closed replica.');
      }
      try {
        return await task(writer);
      } finally {
        publishChanges();
      }
    });
  }

  /** Resolves once earlier updates are in storage. Later updates throw. */
  function close() {
    return enqueueTask(() => {
      isClosed = true;
    });
  }

  serverRecords.forEachRecord((entity, record) => dirtyRecords[entity].set(record.id, record));
  markMutationsDirty(listMutations());
  // A crash can fall between the write of a correction and the removal of its rejection.
  await runUpdate(removeSupersededRejections);

  return {
    ownerId,
    getServerRecord: serverRecords.getRecord,
    forEachServerRecord: serverRecords.forEachRecord,
    getCheckpoint: serverRecords.getCheckpoint,
    getDeviceTime,
    getServerTime: () => getDeviceTime() + serverRecords.getCheckpoint().serverClockOffsetMs,
    getVisibleRecords: recordStore.getState,
    listMutations,
    listSendableMutations,
    runUpdate,
    close,
  };
}
