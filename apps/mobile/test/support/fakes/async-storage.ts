/** AsyncStorage, with Android's limit on reading and iOS's `multiSet` that can stop part way. */
const READABLE_BYTES = 2 * 1024 * 1024;

const fresh = () => ({
  values: new Map<string, string>(),
  isUnreadable: false,
  /** Writes fail once this many more values have been stored. 0 is a full phone. */
  writesLeft: Infinity,
});

export const storage = { ...fresh(), reset: () => Object.assign(storage, fresh()) };

function read(key) {
  const value = storage.values.get(key) ?? null;
  if (storage.isUnreadable) throw new Error('Database error');
  if (Buffer.byteLength(value ?? '') > READABLE_BYTES)
    throw new Error('Row too big to fit into CursorWindow');
  return value;
}

function write(key, value) {
  if (storage.writesLeft <= 0) throw new Error('Database or disk is full');
  storage.writesLeft -= 1;
  storage.values.set(key, value);
}

export const asyncStorageModule = {
  __esModule: true,
  default: {
    async getAllKeys() {
      if (storage.isUnreadable) throw new Error('Database error');
      return [...storage.values.keys()];
    },
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    setItem: async (key, value) => write(key, value),
    multiSet(entries) {
      if (entries.length === 0) throw new Error('Expected array of key-value pairs');
      return Promise.resolve().then(() => entries.forEach(([key, value]) => write(key, value)));
    },
    removeItem: async (key) => void storage.values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => storage.values.delete(key)),
  },
};
