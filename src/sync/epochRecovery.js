import { matchesServerRecord } from './recordComparison.js';
import { ENTITIES, mapEntities } from '../domain/entities.js';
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

/**
 * Compares the device's records with `snapshotChanges`, a full pull from a server that was restored
 * from a backup. Returns `drafts`, the mutations that keep what the backup lacks, and `removals`,
 * the changes that drop the records unknown to the server.
 */
export function planEpochRecovery(replica, snapshotChanges) {
  const snapshot = mapEntities(() => new Map());
  snapshotChanges.forEach(({ entity, id, record }) => snapshot[entity].set(id, record));
  const mutationTargets = new Set(replica.listMutations().map(getMutationTarget));

  const draftsByEntity = mapEntities(() => []);
  const removals = [];
  replica.forEachServerRecord((entity, record) => {
    const restoredRecord = snapshot[entity].get(record.id);
    if (!restoredRecord) {
      removals.push({ entity, id: record.id, record: undefined });
    }
    const type = record.deletedAt ? 'delete' : 'put';
    const draft = { type, entity, recordId: record.id, record };
    if (
      isMissingFromBackup(entity, record, restoredRecord) &&
      !mutationTargets.has(getMutationTarget(draft))
    ) {
      const waitsForReservation =
        entity === 'payment' && !snapshot.reservation.has(record.reservationId);
      draftsByEntity[entity].push(
        waitsForReservation ? draft : { ...draft, error: SERVER_RESTORED_ERROR },
      );
    }
  });
  return { drafts: ENTITIES.flatMap((entity) => draftsByEntity[entity]), removals };
}
