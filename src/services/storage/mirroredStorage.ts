import type { Adapters } from '../../platform/adapters';
import { yieldToEventLoop } from '../yieldToEventLoop';

const MIRROR_DIRECTORY = 'records';
const MIRROR_EXTENSION = '.json';

/** Android cannot read back a value above about 2 MB, and a UTF-16 unit takes up to 3 bytes. */
const MAX_STORAGE_VALUE_LENGTH = 600_000;

/** The event loop runs between reads, and `multiGet` takes quadratic time in its number of keys. */
const KEYS_PER_READ = 100;

export type StorageAdapters = Pick<Adapters, 'fileSystem' | 'keyValueStorage'>;

/** Keeps each value in AsyncStorage and in a file, so that either copy can restore the other. */
export interface MirroredStorage {
  /**
   * Passes each value to `accept`. If the AsyncStorage copy is missing, or `accept` returns false
   * for it, passes the file copy.
   */
  readValues(accept: (key: string, value: string) => boolean): Promise<void>;
  writeValue(key: string, value: string): Promise<void>;
  deleteValues(keys: string[]): Promise<void>;
}

function getMirrorPath(key: string): string {
  return `${MIRROR_DIRECTORY}/${key}${MIRROR_EXTENSION}`;
}

export function createMirroredStorage({
  fileSystem,
  keyValueStorage,
}: StorageAdapters): MirroredStorage {
  async function listMirroredKeys(): Promise<Set<string>> {
    const fileNames = await fileSystem.listDirectory(MIRROR_DIRECTORY);
    return new Set(
      fileNames
        .filter((fileName) => fileName.endsWith(MIRROR_EXTENSION))
        .map((fileName) => fileName.slice(0, -MIRROR_EXTENSION.length)),
    );
  }

  function writeStorageCopy(key: string, value: string): Promise<void> {
    return value.length > MAX_STORAGE_VALUE_LENGTH
      ? keyValueStorage.deleteValues([key])
      : keyValueStorage.writeValue(key, value);
  }

  return {
    async readValues(accept) {
      const storedKeys = await keyValueStorage.listKeys();
      const mirroredKeys = await listMirroredKeys();
      const unreadKeys = [...new Set([...storedKeys, ...mirroredKeys])];

      // A failed repair must not prevent reading. The next launch attempts it again.
      async function acceptEitherCopy(key: string, storedValue?: string): Promise<void> {
        if (storedValue !== undefined && accept(key, storedValue)) {
          if (mirroredKeys.has(key)) return;
          await fileSystem.writeFile(getMirrorPath(key), storedValue).catch(() => {});
        } else if (mirroredKeys.has(key)) {
          const value = await fileSystem.readText(getMirrorPath(key));
          if (accept(key, value)) await writeStorageCopy(key, value).catch(() => {});
        }
      }

      while (unreadKeys.length > 0) {
        const keys = unreadKeys.splice(0, KEYS_PER_READ);
        const storedValues = await keyValueStorage.readValues(keys);
        for (const key of keys) await acceptEitherCopy(key, storedValues[key]);
      }
    },

    async writeValue(key, value) {
      await fileSystem.writeFile(getMirrorPath(key), value);
      await writeStorageCopy(key, value);
    },

    async deleteValues(keys) {
      if (keys.length === 0) return;
      for (const key of keys) {
        await fileSystem.deletePath(getMirrorPath(key));
        await yieldToEventLoop();
      }
      await keyValueStorage.deleteValues(keys);
    },
  };
}
