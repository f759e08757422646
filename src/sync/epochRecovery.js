import { matchesServerRecord } from './recordComparison.js';
import { mapEntities } from '../domain/entities.js';
import { getMutationTarget } from '../stores/mutations.js';

const SERVER_RESTORED_ERROR = {
  code: 'server_restored',
  message: 'Your account was restored from a backup made before this change.',
  fields: {},
};

function isMissingFromBackup(entity, localRecord, restoredRecord) {
  const isNewer =
    !restoredRecord || Date.parse(localRecord.updatedAt) > Date.parse(restoredRecord.updatedAt);
  return (
    entity !== 'calendarFeed' &&
    isNewer &&
    !matchesServerRecord(entity, localRecord, restoredRecord)
  );
}

/** The order of the original edits, except that units precede the reservations that need them. */
function compareResendOrder(first, second) {
  const isUnitPut = ({ entity, type }) => entity === 'unit' && type === 'put';
  return (
    Number(isUnitPut(second)) - Number(isUnitPut(first)) ||
    Date.parse(first.record.updatedAt) - Date.parse(second.record.updatedAt)
  );
}

/**
 * Compares the device's records with `snapshotChanges`, a full pull from a server that was restored
 * from a backup. Returns `drafts`, the mutations that keep what the backup lacks, and `removals`,
 * the changes that drop the records unknown to the server.
 */
export function planEpochRecovery(replica, snapshotChanges) {
  const snapshot = mapEntities(() => new Map());
  snapshotChanges.forEach(({ entity, id, record }) => snapshot[entity].set(id, record));
  const mutationTargets = new Set(replica.listMutations().map(getMutationTarget));

  const drafts = [];
  const removals = [];
  replica.forEachServerRecord((entity, record) => {
    const restoredRecord = snapshot[entity].get(record.id);
    if (!restoredRecord) {
      removals.push({ entity, id: record.id, record: undefined });
    }
    const type = record.deletedAt ? 'delete' : 'put';
    // The visible record includes pending swaps and settings, which a resend must not undo.
    const visibleRecord = replica.getVisibleRecords().recordsById[entity].get(record.id);
    const draft = { type, entity, recordId: record.id, record: visibleRecord };
    if (
      isMissingFromBackup(entity, record, restoredRecord) &&
      !mutationTargets.has(getMutationTarget(draft))
    ) {
      const waitsForReservation =
        entity === 'payment' && !snapshot.reservation.has(record.reservationId);
      drafts.push(waitsForReservation ? draft : { ...draft, error: SERVER_RESTORED_ERROR });
    }
  });
  return { drafts: drafts.sort(compareResendOrder), removals };
}
