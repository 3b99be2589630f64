import type { KeyValueStorage } from '../../src/platform/keyValueStorage';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

/** The value of `AsyncStorage_db_size_in_MB` in the app config. */
const DATABASE_LIMIT_BYTES = 100 * 1024 * 1024;

export type FakeKeyValueStorage = KeyValueStorage & { values: Map<string, string> };

/** Enforces Android's limits: a total size, and a size above which a value cannot be read back. */
export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const values = new Map<string, string>();
  const sizesByKey = new Map<string, number>();

  function readEntry(key: string): [string, string][] {
    const value = values.get(key);
    if (value === undefined) return [];
    if (Buffer.byteLength(value) > CURSOR_WINDOW_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow, key '${key}'`);
    }
    return [[key, value]];
  }

  return {
    values,
    listKeys: async () => [...values.keys()],
    readValues: async (keys) => Object.fromEntries(keys.flatMap(readEntry)),
    async writeValue(key, value) {
      const otherBytes = [...values.keys()]
        .filter((otherKey) => otherKey !== key)
        .reduce((total, otherKey) => total + (sizesByKey.get(otherKey) ?? 0), 0);
      if (otherBytes + Buffer.byteLength(value) > DATABASE_LIMIT_BYTES) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      values.set(key, value);
      sizesByKey.set(key, Buffer.byteLength(value));
    },
    deleteValues: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
