import { randomUUID } from 'node:crypto';

import type { KeyValueStorage } from '../../src/platform/keyValueStorage';
import { createNodeFileSystem } from './nodeFileSystem';

const getValuePath = (key: string) => `values/${encodeURIComponent(key)}.json`;

/** Keeps one file per key in `directory`. */
export function createFileKeyValueStorage(directory: string): KeyValueStorage {
  const files = createNodeFileSystem(directory);

  async function listKeys(): Promise<string[]> {
    const fileNames = await files.listDirectory('values');
    return fileNames.map((fileName) => decodeURIComponent(fileName.replace(/\.json$/, '')));
  }

  return {
    listKeys,

    async readValues(keys) {
      const storedKeys = new Set(await listKeys());
      const values: Record<string, string> = {};
      for (const key of keys) {
        if (storedKeys.has(key)) values[key] = await files.readText(getValuePath(key));
      }
      return values;
    },

    // Moving a finished file into place makes the write atomic, as it is in AsyncStorage.
    async writeValue(key, value) {
      const draftPath = randomUUID();
      await files.writeFile(draftPath, value);
      await files.importFile(files.resolveUri(draftPath), getValuePath(key));
    },

    async deleteValues(keys) {
      for (const key of keys) await files.deletePath(getValuePath(key));
    },
  };
}
