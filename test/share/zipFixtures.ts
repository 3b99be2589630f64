import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { writeZip } from '../../src/services/archive/writeZip';
import type { ZipEntry } from '../../src/services/archive/zipEntry';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';

/** A fake file system with one source file of reproducible bytes for each of `sizesByName`. */
export function createZipFixture(
  sizesByName: Record<string, number>,
  modifiedAt = new Date(2027, 0, 8),
) {
  const fileSystem = createFakeFileSystem();
  const contents: Record<string, Buffer> = {};
  const entries = Object.entries(sizesByName).map(([fileName, sourceBytes]): ZipEntry => {
    const bytes = createHash('shake256', { outputLength: sourceBytes }).update(fileName).digest();
    const sourcePath = `documents/${fileName}`;
    contents[fileName] = bytes;
    fileSystem.disk.files.set(sourcePath, new Uint8Array(bytes));
    return { fileName, sourcePath, sourceBytes, sourceCrc32: crc32(bytes), modifiedAt };
  });

  async function buildZip({ signal = new AbortController().signal, onProgress = () => {} } = {}) {
    await writeZip(fileSystem, 'all.zip', { entries, signal, onProgress });
    return fileSystem.readBytes('all.zip');
  }

  return { fileSystem, entries, contents, buildZip };
}
