import type { FileSystem } from '../../src/platform/fileSystem';

export interface FakeDisk {
  /** The private directory, by relative path. */
  files: Map<string, Uint8Array>;
  /** The pickers' files, by URI. */
  temporaryFiles: Map<string, Uint8Array>;
  freeBytes: number | null;
  rootPath: string;
}

export type FakeFileSystem = FileSystem & { disk: FakeDisk };

export function createFakeFileSystem(): FakeFileSystem {
  const disk: FakeDisk = {
    files: new Map(),
    temporaryFiles: new Map(),
    freeBytes: 10e9,
    rootPath: '/private/scans',
  };

  function getFile(path: string): Uint8Array {
    const bytes = disk.files.get(path);
    if (!bytes) throw new Error(`ENOENT: no such file, path '${path}'`);
    return bytes;
  }

  function setFile(path: string, bytes: Uint8Array): void {
    if (/^\/|:|(^|\/)\.\.(\/|$)/.test(path)) {
      throw new Error(`path must stay inside the private directory, received '${path}'`);
    }
    disk.files.set(path, new Uint8Array(bytes));
  }

  function listDescendants(path: string): string[] {
    return [...disk.files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
  }

  return {
    disk,
    resolveUri: (path) => `file://${disk.rootPath}/${path}`,
    resolveAbsolutePath: (path) => `${disk.rootPath}/${path}`,
    listDirectory: async (path) => [
      ...new Set(listDescendants(path).map((child) => child.slice(path.length + 1).split('/')[0])),
    ],
    readBytes: async (path) => getFile(path).slice(),
    readText: async (path) => Buffer.from(getFile(path)).toString(),
    writeFile: async (path, content) => setFile(path, Buffer.from(content)),
    async openReader(path) {
      // Like a file descriptor, an open reader outlives the deletion of its file.
      let bytes = getFile(path);
      let offset = 0;
      return {
        async read(maxBytes) {
          bytes = disk.files.get(path) ?? bytes;
          const chunk = bytes.slice(offset, offset + maxBytes);
          offset += chunk.length;
          return chunk;
        },
        async close() {},
      };
    },
    async openWriter(path) {
      setFile(path, new Uint8Array());
      return {
        write: async (bytes) => setFile(path, Buffer.concat([getFile(path), bytes])),
        async close() {},
      };
    },
    async deletePath(path) {
      if (disk.files.delete(path)) return;
      listDescendants(path).forEach((child) => disk.files.delete(child));
    },
    async importFile(sourceUri, path) {
      const bytes = disk.temporaryFiles.get(sourceUri);
      if (!bytes) return;
      setFile(path, bytes);
      disk.temporaryFiles.delete(sourceUri);
    },
    deleteTemporaryFiles: async () => disk.temporaryFiles.clear(),
    getFreeBytes: async () => disk.freeBytes,
  };
}
