import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

const TOKENS_KEY = 'tokens';

/** AsyncStorage's own web build uses localStorage, whose 5 MB cannot hold 20,000 reservations. */
export const storage = {
  getAllKeys: () => keys(),
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  multiSet: (entries) => setMany(entries),
  multiRemove: (storageKeys) => delMany(storageKeys),
  async multiGet(storageKeys) {
    const values = await getMany(storageKeys);
    return storageKeys.map((key, index) => [key, values[index] ?? null]);
  },
};

export const tokenStorage = {
  getTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  setTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
