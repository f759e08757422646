/** A row is one AsyncStorage value: the JSON of `{ version, data }`. */
import { listStorageKeys } from './storageKeys.js';

const STORAGE_FORMAT_VERSION = 1;

function parseRow(text) {
  try {
    const { version, data } = JSON.parse(text);
    return version === STORAGE_FORMAT_VERSION ? data : undefined;
  } catch {
    return undefined;
  }
}

/** Resolves with the `{ key, data }` of each valid row under `keyPrefix`, and the other keys. */
export async function readRows(storage, keyPrefix, isValidData) {
  const keys = await listStorageKeys(storage, keyPrefix);
  const rows = [];
  const corruptKeys = [];
  for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
    const data = parseRow(text);
    if (data && isValidData(data)) {
      rows.push({ key, data });
    } else {
      corruptKeys.push(key);
    }
  }
  return { rows, corruptKeys };
}

/** Each of `rows` is written atomically; on iOS the list as a whole is not. */
export async function writeRows(storage, rows) {
  // AsyncStorage throws on an empty list.
  if (rows.length > 0) {
    await storage.multiSet(
      rows.map(({ key, data }) => [key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data })]),
    );
  }
}

export async function removeRows(storage, keys) {
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}
