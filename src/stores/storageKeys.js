export const SESSION_STORAGE_KEY = 'stayline/session';

/** Every key that this returns for `ownerId` is removed when that owner signs out. */
export function getOwnerStorageKey(ownerId, name) {
  return `stayline/owners/${ownerId}/${name}`;
}

export async function listStorageKeys(storage, keyPrefix) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(keyPrefix));
}
