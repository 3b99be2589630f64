import type { FileReader, FileWriter } from '../../src/platform/fileSystem';
import type { NodeAdapters } from '../node/createNodeAdapters';
import type { BrowserOptions, CompanionEvent, CompanionMethods } from './protocol';

interface MethodTable {
  methods: CompanionMethods;
  /** Frees what the operating system frees when an app ends: its server and its open files. */
  releaseResources(): Promise<void>;
}

function getOpenFile<File>(files: Map<string, File>, handle: string): File {
  const file = files.get(handle);
  if (!file) throw new Error(`handle ${handle} is not open`);
  return file;
}

export function createMethodTable(
  adapters: NodeAdapters,
  browserOptions: BrowserOptions,
  sendEvent: (event: CompanionEvent) => void,
): MethodTable {
  const { fileSystem, network, transferServer } = adapters;
  const readers = new Map<string, FileReader>();
  const writers = new Map<string, FileWriter>();

  function addOpenFile<File>(files: Map<string, File>, file: File): string {
    const handle = adapters.createId();
    files.set(handle, file);
    return handle;
  }

  async function closeFile(handle: string): Promise<void> {
    const file = readers.get(handle) ?? writers.get(handle);
    readers.delete(handle);
    writers.delete(handle);
    await file?.close();
  }

  const methods: CompanionMethods = {
    ...fileSystem,
    ...adapters.imageProcessor,
    ...adapters.keyValueStorage,
    ...adapters.photoSources,
    ...adapters.textRecognizer,
    getSession: async () => ({ ...browserOptions, rootPath: fileSystem.resolveAbsolutePath('.') }),
    getWifiAddress: network.getWifiAddress,
    writeTemporaryPhoto: adapters.writeTemporaryPhoto,
    openReader: async (path) => addOpenFile(readers, await fileSystem.openReader(path)),
    openWriter: async (path) => addOpenFile(writers, await fileSystem.openWriter(path)),
    readChunk: (handle, maxBytes) => getOpenFile(readers, handle).read(maxBytes),
    writeChunk: (handle, bytes) => getOpenFile(writers, handle).write(bytes),
    closeFile,
    async startServer(options) {
      const wifiAddress = await network.getWifiAddress();
      if (options.ip !== wifiAddress) {
        throw new RangeError(`ip must be ${wifiAddress}, received ${options.ip}`);
      }
      await transferServer.start(options);
    },
    async stopServer() {
      await transferServer.stop();
      sendEvent({ type: 'serverStopped' });
    },
  };

  return {
    methods,
    async releaseResources() {
      const handles = [...readers.keys(), ...writers.keys()];
      await Promise.all([transferServer.stop(), ...handles.map(closeFile)]);
    },
  };
}
