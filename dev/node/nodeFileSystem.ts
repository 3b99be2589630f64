import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import nodePath from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileSystem } from '../../src/platform/fileSystem';

/** Resolves `path` against `directory`, and throws if the result is outside it. */
function resolveInside(directory: string, path: string): string {
  const absolutePath = nodePath.resolve(directory, path);
  const relativePath = nodePath.relative(directory, absolutePath);
  if (relativePath.split(nodePath.sep)[0] === '..' || nodePath.isAbsolute(relativePath)) {
    throw new RangeError(`path must be inside ${directory}, received ${path}`);
  }
  return absolutePath;
}

/** `dataDirectory` stands in for the app's private directory. URIs have the `file:` scheme. */
export function createNodeFileSystem(dataDirectory: string): FileSystem {
  const resolveAbsolutePath = (path: string) => resolveInside(dataDirectory, path);

  async function createParentDirectory(path: string): Promise<string> {
    const absolutePath = resolveAbsolutePath(path);
    await fs.mkdir(nodePath.dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  return {
    resolveAbsolutePath,
    resolveUri: (path) => pathToFileURL(resolveAbsolutePath(path)).href,

    async listDirectory(path) {
      const absolutePath = resolveAbsolutePath(path);
      return existsSync(absolutePath) ? fs.readdir(absolutePath) : [];
    },

    // The copy is needed because a Buffer can be a view into a shared pool.
    readBytes: async (path) => new Uint8Array(await fs.readFile(resolveAbsolutePath(path))),
    readText: async (path) => fs.readFile(resolveAbsolutePath(path), 'utf8'),
    writeFile: async (path, content) => fs.writeFile(await createParentDirectory(path), content),

    async openReader(path) {
      const handle = await fs.open(resolveAbsolutePath(path), 'r');
      return {
        async read(maxBytes) {
          const { buffer, bytesRead } = await handle.read(new Uint8Array(maxBytes), 0, maxBytes);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },

    async openWriter(path) {
      const handle = await fs.open(await createParentDirectory(path), 'w');
      return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },

    deletePath: async (path) => fs.rm(resolveAbsolutePath(path), { recursive: true, force: true }),

    async importFile(sourceUri, path) {
      const sourcePath = fileURLToPath(sourceUri);
      if (existsSync(sourcePath)) await fs.rename(sourcePath, await createParentDirectory(path));
    },

    // No stand-in writes outside `dataDirectory`.
    deleteTemporaryFiles: async () => {},

    async getFreeBytes() {
      await fs.mkdir(dataDirectory, { recursive: true });
      const { bavail, bsize } = await fs.statfs(dataDirectory);
      return bavail * bsize;
    },
  };
}
