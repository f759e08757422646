/**
 * @typedef {object} Mutation One edit by the owner.
 * @property {string} id
 * @property {number} sequence Ascending in the order of the edits.
 * @property {'put' | 'delete' | 'swap'} type
 * @property {'unit' | 'reservation' | 'payment' | 'settings'} entity
 * @property {string} recordId
 * @property {object} record The record after the edit; for settings, only the changed fields.
 * @property {object} [otherRecord] The second reservation of a swap, after the swap.
 * @property {{code: string, message: string, fields: object}} [error] Set once it is rejected.
 */

export function listMutationRecords({ record, otherRecord }) {
  return otherRecord ? [record, otherRecord] : [record];
}

/**
 * Identifies what `mutation` overwrites, so that a later mutation with an equal target supersedes
 * it. A swap and a settings change write only some fields, and so cannot supersede other edits of
 * their records.
 */
export function getMutationTarget(mutation) {
  if (mutation.type === 'swap') {
    return `swap/${[mutation.recordId, mutation.otherRecord.id].sort()}`;
  }
  if (mutation.entity === 'settings') {
    return `settings/${Object.keys(mutation.record).sort()}`;
  }
  return `${mutation.entity}/${mutation.recordId}`;
}

/** Returns those of `mutations` (in order) that a later one supersedes. */
export function listSupersededMutations(mutations) {
  const latestByTarget = new Map(mutations.map((entry) => [getMutationTarget(entry), entry]));
  const latestMutations = new Set(latestByTarget.values());
  return mutations.filter((mutation) => !latestMutations.has(mutation));
}

/** Returns `baseRecord` with `editedRecord`, one of the records of `mutation`, laid over it. */
export function applyMutation(baseRecord, mutation, editedRecord) {
  if (mutation.type === 'swap') {
    const { unitId, updatedAt } = editedRecord;
    return baseRecord && { ...baseRecord, unitId, updatedAt };
  }
  return mutation.entity === 'settings' ? { ...baseRecord, ...editedRecord } : editedRecord;
}
