import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Adapters } from '../../src/platform/adapters';
import type { FileSystem } from '../../src/platform/fileSystem';
import { INERT_ADAPTERS } from '../inertAdapters';
import { createNodeTransferServer } from '../server/nodeTransferServer';
import { createFileKeyValueStorage } from './fileKeyValueStorage';
import { createNodeFileSystem } from './nodeFileSystem';
import type { Photo } from './readPhoto';
import { createRecordedRecognition } from './recordedRecognition';
import { createSharpImageProcessor } from './sharpImageProcessor';
import { createTesseractTextRecognizer } from './tesseractTextRecognizer';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface NodeAdapters extends Adapters {
  /** Leaves `photo` in a temporary file, as a picker does, and resolves with its URI. */
  writeTemporaryPhoto(photo: Photo): Promise<string>;
}

/**
 * A phone's capabilities on this computer, with every file inside `dataDirectory`. A photo without
 * a recording is recognised by tesseract.js, which needs WebAssembly and so fails under --jitless.
 */
export function createNodeAdapters(
  dataDirectory: string,
  createOverrides: (defaults: NodeAdapters) => Partial<Adapters> = () => ({}),
): NodeAdapters {
  const temporaryFiles = createNodeFileSystem(path.join(dataDirectory, 'temporary'));
  const scanFiles = createNodeFileSystem(path.join(dataDirectory, 'scans'));
  const fileSystem: FileSystem = {
    ...scanFiles,
    // `resolveUri` refuses a source outside the temporary directory.
    importFile: async (sourceUri, targetPath) =>
      scanFiles.importFile(temporaryFiles.resolveUri(fileURLToPath(sourceUri)), targetPath),
    deleteTemporaryFiles: () => temporaryFiles.deletePath('.'),
  };

  const { addRecording, imageProcessor, textRecognizer } = createRecordedRecognition({
    fileSystem,
    imageProcessor: createSharpImageProcessor(fileSystem),
    textRecognizer: createTesseractTextRecognizer(fileSystem),
  });

  const defaults: NodeAdapters = {
    ...INERT_ADAPTERS,
    createId: randomUUID,
    fileSystem,
    imageProcessor,
    keyValueStorage: createFileKeyValueStorage(path.join(dataDirectory, 'storage')),
    network: { getWifiAddress: async () => LOOPBACK_ADDRESS, onChange: () => () => {} },
    textRecognizer,
    transferServer: createNodeTransferServer(fileSystem),
    async writeTemporaryPhoto(photo) {
      const fileName = randomUUID();
      await temporaryFiles.writeFile(fileName, photo.bytes);
      addRecording(photo);
      return temporaryFiles.resolveUri(fileName);
    },
  };
  return { ...defaults, ...createOverrides(defaults) };
}
