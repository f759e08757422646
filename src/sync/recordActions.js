import {
  draftDelete,
  draftPut,
  draftSettingsChange,
  draftSwap,
  draftUnitOrder,
} from './mutationDrafts.js';
import { listOrphanedPayments } from './orphanedPayments.js';

/**
 * Returns the owner's edits. Each resolves once it is in storage, and throws if that write fails.
 * A save without `id` creates a record; with `id` it merges over the record and restores a deleted
 * one. Callers check overlap and limits first.
 */
export function createRecordActions({ getReplica, createId, requestSync }) {
  async function enqueueMutations(buildDrafts) {
    const replica = getReplica();
    const drafts = await replica.runUpdate(async (writer) => {
      const newDrafts = buildDrafts(replica);
      await writer.appendMutations(newDrafts);
      return newDrafts;
    });
    requestSync();
    return drafts.map(({ record }) => record);
  }

  async function enqueueMutation(buildDraft) {
    const [record] = await enqueueMutations((replica) => [buildDraft(replica)]);
    return record;
  }

  function saveRecord(entity, fields) {
    const id = fields.id ?? createId();
    return enqueueMutation((replica) => draftPut(replica, entity, { ...fields, id }));
  }

  function deleteRecord(entity, id) {
    return enqueueMutation((replica) => draftDelete(replica, entity, id));
  }

  async function discardRejection(mutationId) {
    const replica = getReplica();
    await replica.runUpdate(async (writer) => {
      const rejection = replica.listMutations().find(({ id, error }) => id === mutationId && error);
      if (rejection) {
        await writer.removeMutations([rejection]);
        await writer.removeMutations(listOrphanedPayments(replica, rejection));
      }
    });
    requestSync();
  }

  return {
    saveUnit: (fields) => saveRecord('unit', fields),
    deleteUnit: (id) => deleteRecord('unit', id),
    reorderUnits: (unitIds) => enqueueMutations((replica) => draftUnitOrder(replica, unitIds)),
    saveReservation: (fields) => saveRecord('reservation', fields),
    deleteReservation: (id) => deleteRecord('reservation', id),
    swapReservationUnits: (firstId, secondId) =>
      enqueueMutation((replica) => draftSwap(replica, [firstId, secondId])),
    savePayment: (fields) => saveRecord('payment', fields),
    deletePayment: (id) => deleteRecord('payment', id),
    updateSettings: (changedFields) =>
      enqueueMutation((replica) => draftSettingsChange(replica, changedFields)),
    discardRejection,
    syncNow: requestSync,
  };
}
