import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FileSystem } from '../fileSystem';
import { deleteTemporaryFiles, isTemporaryFile } from './temporaryFiles';

const SCAN_DIRECTORY_NAME = 'scans';

function resolveUri(path: string): string {
  return Paths.join(Paths.document, SCAN_DIRECTORY_NAME, path);
}

function createEmptyFile(path: string): File {
  const file = new File(resolveUri(path));
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function openWriteHandle(path: string): FileHandle {
  return createEmptyFile(path).open(FileMode.WriteOnly);
}

export const fileSystem: FileSystem = {
  resolveUri,

  resolveAbsolutePath: (path) => decodeURIComponent(new URL(resolveUri(path)).pathname),

  async listDirectory(path) {
    const directory = new Directory(resolveUri(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  readBytes: async (path) => new File(resolveUri(path)).bytes(),

  readText: async (path) => new File(resolveUri(path)).text(),

  async writeFile(path, content) {
    if (typeof content === 'string') {
      createEmptyFile(path).write(content);
      return;
    }
    // On Android, `File.write` ignores a short write of bytes to a full disk. A handle throws.
    const handle = openWriteHandle(path);
    try {
      handle.writeBytes(content);
    } finally {
      handle.close();
    }
  },

  async openReader(path) {
    const handle = new File(resolveUri(path)).open(FileMode.ReadOnly);
    return {
      read: async (maxBytes) => handle.readBytes(maxBytes),
      close: async () => handle.close(),
    };
  },

  async openWriter(path) {
    const handle = openWriteHandle(path);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  async deletePath(path) {
    const uri = resolveUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },

  async importFile(sourceUri, path) {
    const source = new File(sourceUri);
    if (!source.exists) return;
    const target = new File(resolveUri(path));
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    if (isTemporaryFile(source)) {
      await source.move(target, { overwrite: true });
    } else {
      // For an item of unknown media type, Android's picker returns the URI of the original.
      await source.copy(target, { overwrite: true });
    }
  },

  deleteTemporaryFiles,

  getFreeBytes: async () => Paths.availableDiskSpace ?? null,
};
