/** In-memory AsyncStorage. While `writeError` is set, every write rejects with it. */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));

  function assertWritable() {
    if (storage.writeError) throw storage.writeError;
  }

  const storage = {
    values,
    writeError: null,
    writtenKeys: [],
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    async multiSet(entries) {
      assertWritable();
      for (const [key, value] of entries) {
        if (typeof value !== 'string') {
          throw new TypeError(`The value of key "${key}" must be a string, got ${typeof value}.`);
        }
        values.set(key, value);
        storage.writtenKeys.push(key);
      }
    },
    async multiRemove(keys) {
      assertWritable();
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
