import { replaceEqualDeep } from '@tanstack/react-query';

import { getOwnerStorageKey } from './storageKeys.js';
import { readRows, removeRows, writeRows } from './storageRows.js';
import { addMissingDefaults } from '../domain/entities.js';

/** 2 hex digits make 256 buckets: about 250 kB each at the limit of 100,000 reservations. */
const ID_PREFIX_LENGTHS = { settings: 0, unit: 0, calendarFeed: 0, reservation: 2, payment: 2 };

const INITIAL_CHECKPOINT = { cursor: null, syncEpoch: null, serverClockOffsetMs: 0 };

export function getCheckpointKey(ownerId) {
  return getOwnerStorageKey(ownerId, 'checkpoint');
}

function getBucketName(entity, id) {
  return `${entity}/${id.slice(0, ID_PREFIX_LENGTHS[entity])}`;
}

function getBucketEntity(bucketName) {
  return bucketName.split('/')[0];
}

function isBucket(data) {
  return Array.isArray(data) && data.every((record) => record?.id);
}

function isCheckpoint(data) {
  return Number.isFinite(data.serverClockOffsetMs);
}

/**
 * Loads the device's copy of the server's records, and the checkpoint of the last pull. A `change`
 * is `{ entity, id, record }`, where an undefined `record` removes the id.
 */
export async function loadServerRecordTable({ storage, ownerId, onCorruptRows }) {
  const bucketKeyPrefix = getOwnerStorageKey(ownerId, 'records/');
  const checkpointKey = getCheckpointKey(ownerId);
  const [storedBuckets, storedCheckpoint] = await Promise.all([
    readRows(storage, bucketKeyPrefix, isBucket),
    readRows(storage, checkpointKey, isCheckpoint),
  ]);

  let checkpoint = storedCheckpoint.rows[0]?.data ?? INITIAL_CHECKPOINT;
  const bucketsByName = new Map();
  for (const { key, data } of storedBuckets.rows) {
    const bucketName = key.slice(bucketKeyPrefix.length);
    const entity = getBucketEntity(bucketName);
    const bucket = new Map(data.map((record) => [record.id, addMissingDefaults(entity, record)]));
    bucketsByName.set(bucketName, bucket);
  }

  function getRecord(entity, id) {
    return bucketsByName.get(getBucketName(entity, id))?.get(id);
  }

  function forEachRecord(visitRecord) {
    bucketsByName.forEach((bucket, bucketName) => {
      const entity = getBucketEntity(bucketName);
      bucket.forEach((record) => visitRecord(entity, record));
    });
  }

  /** Rewrites only the buckets in which `changes` alter a record. */
  async function writeChanges(changes) {
    const changedBuckets = new Map();
    for (const { entity, id, record } of changes) {
      const bucketName = getBucketName(entity, id);
      const bucket = changedBuckets.get(bucketName) ?? bucketsByName.get(bucketName);
      const previousRecord = bucket?.get(id);
      if (previousRecord && replaceEqualDeep(previousRecord, record) === previousRecord) {
        continue;
      }
      if (!changedBuckets.has(bucketName)) {
        changedBuckets.set(bucketName, new Map(bucket));
      }
      if (record) {
        changedBuckets.get(bucketName).set(id, record);
      } else {
        changedBuckets.get(bucketName).delete(id);
      }
    }
    await writeRows(
      storage,
      Array.from(changedBuckets, ([bucketName, bucket]) => ({
        key: bucketKeyPrefix + bucketName,
        data: [...bucket.values()],
      })),
    );
    changedBuckets.forEach((bucket, bucketName) => bucketsByName.set(bucketName, bucket));
  }

  async function writeCheckpoint(nextCheckpoint) {
    await writeRows(storage, [{ key: checkpointKey, data: nextCheckpoint }]);
    checkpoint = nextCheckpoint;
  }

  if (storedBuckets.corruptKeys.length > 0) {
    onCorruptRows(storedBuckets.corruptKeys.length);
    // The cursor is reset first: once a corrupt bucket is removed, nothing marks it as missing.
    await writeCheckpoint({ ...checkpoint, cursor: null });
    await removeRows(storage, storedBuckets.corruptKeys);
  }

  return {
    getRecord,
    forEachRecord,
    writeChanges,
    getCheckpoint: () => checkpoint,
    writeCheckpoint,
  };
}
