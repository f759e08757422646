import { getOwnerStorageKey } from './storageKeys.js';
import { readRows, removeRows, writeRows } from './storageRows.js';
import { addMissingDefaults } from '../domain/entities.js';

function isMutation(data) {
  return Number.isInteger(data.sequence) && Boolean(data.record?.id);
}

function addRecordDefaults(mutation) {
  const { entity, record } = mutation;
  return entity === 'settings'
    ? mutation
    : { ...mutation, record: addMissingDefaults(entity, record) };
}

/**
 * Loads the pending and rejected mutations. Each has its own row, so that no row grows with the
 * outbox, and one atomic write turns a pending mutation into a rejected one.
 */
export async function loadMutationTable({ storage, ownerId, createId, onCorruptRows }) {
  const keyPrefix = getOwnerStorageKey(ownerId, 'mutations/');
  const { rows, corruptKeys } = await readRows(storage, keyPrefix, isMutation);
  if (corruptKeys.length > 0) {
    onCorruptRows(corruptKeys.length);
  }

  let mutations = rows
    .map(({ data }) => addRecordDefaults(data))
    .sort((first, second) => first.sequence - second.sequence);
  let lastSequence = mutations.at(-1)?.sequence ?? 0;

  function getRowKey(mutation) {
    return keyPrefix + mutation.id;
  }

  function buildRow(mutation) {
    return { key: getRowKey(mutation), data: mutation };
  }

  async function appendMutations(drafts) {
    const newMutations = drafts.map((draft) => {
      lastSequence += 1;
      return { id: createId(), sequence: lastSequence, recordId: draft.record.id, ...draft };
    });
    await writeRows(storage, newMutations.map(buildRow));
    mutations = mutations.concat(newMutations);
  }

  async function rejectMutation(mutation, error) {
    const rejection = { ...mutation, error };
    await writeRows(storage, [buildRow(rejection)]);
    mutations = mutations.map((entry) => (entry.id === mutation.id ? rejection : entry));
  }

  async function removeMutations(removedMutations) {
    await removeRows(storage, removedMutations.map(getRowKey));
    const removedIds = new Set(removedMutations.map(({ id }) => id));
    mutations = mutations.filter(({ id }) => !removedIds.has(id));
  }

  return { listMutations: () => mutations, appendMutations, rejectMutation, removeMutations };
}
