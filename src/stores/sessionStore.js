import { createStore } from 'zustand/vanilla';

import { getCheckpointKey } from './serverRecordTable.js';
import { getOwnerStorageKey, listStorageKeys, SESSION_STORAGE_KEY } from './storageKeys.js';
import { readRows, removeRows, writeRows } from './storageRows.js';

/** `expiredEmail` is set while the last owner's data waits on the device for their sign-in. */
export function createSessionStore() {
  return createStore(() => ({ owner: null, expiredEmail: null }));
}

export async function readLastOwner(storage) {
  const { rows } = await readRows(storage, SESSION_STORAGE_KEY, (owner) => Boolean(owner.id));
  return rows[0]?.data ?? null;
}

export function writeLastOwner(storage, owner) {
  return writeRows(storage, [{ key: SESSION_STORAGE_KEY, data: owner }]);
}

export async function removeOwnerData(storage, ownerId) {
  // The checkpoint goes first: after a crash, its cursor would hide the removed buckets from pulls.
  await removeRows(storage, [getCheckpointKey(ownerId)]);
  await removeRows(storage, await listStorageKeys(storage, getOwnerStorageKey(ownerId, '')));
  await removeRows(storage, [SESSION_STORAGE_KEY]);
}
