import { MILLISECONDS_PER_DAY } from '../domain/dates.js';

const RETENTION_MS = 30 * MILLISECONDS_PER_DAY;

/** Removes the reservations that were deleted more than 30 days ago from the device. */
export function eraseExpiredTombstones(replica) {
  return replica.runUpdate((writer) => {
    const cutoffTime = new Date(replica.getServerTime() - RETENTION_MS).toISOString();
    const isExpired = (record) => Boolean(record?.deletedAt) && record.deletedAt < cutoffTime;
    const removals = replica
      .getVisibleRecords()
      .deletedReservations.filter(isExpired)
      .filter(({ id }) => isExpired(replica.getServerRecord('reservation', id)))
      .map(({ id }) => ({ entity: 'reservation', id, record: undefined }));
    return writer.writeServerChanges(removals);
  });
}
