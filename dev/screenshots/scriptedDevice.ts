import { EventEmitter } from 'node:events';

import type { FileSystem } from '../../src/platform/fileSystem';
import type { PhotoResult, PhotoSources } from '../../src/platform/photoSources';
import type { NodeAdapters } from '../node/createNodeAdapters';
import { readSample } from '../samples/readSample';
import type { DeviceBehavior, DeviceControls, Fault } from './scenario';
import { createScriptedServer } from './scriptedServer';

const UNREADABLE_PHOTO = { bytes: Buffer.from('not an image') };

type InjectFault = (fault: Fault | undefined) => Promise<void>;

interface ScriptedDevice {
  adapters: NodeAdapters;
  controls: DeviceControls;
  getHeldCallCount(): number;
}

function createScriptedPhotoSources(
  adapters: NodeAdapters,
  behavior: DeviceBehavior,
): PhotoSources {
  let cameraLaunchCount = 0;

  /** Without `photoIndex`, returns every photo. */
  async function supplyPhotos(photoIndex?: number): Promise<PhotoResult> {
    const { photos = ['invoice'] } = behavior;
    if (!Array.isArray(photos)) return { status: photos };
    const uris = photos
      .filter((_name, index) => photoIndex === undefined || index === photoIndex % photos.length)
      .map(async (name) =>
        adapters.writeTemporaryPhoto(
          name === 'unreadable' ? UNREADABLE_PHOTO : await readSample(name),
        ),
      );
    return { status: 'captured', uris: await Promise.all(uris) };
  }

  return {
    ...adapters.photoSources,
    hasCameraPermission: async () => !behavior.isCameraDenied,
    requestCameraPermission: async () => !behavior.isCameraDenied,
    launchCamera: () => supplyPhotos(cameraLaunchCount++),
    launchScanner: () => supplyPhotos(),
    launchPhotoPicker: () => supplyPhotos(),
  };
}

function createScriptedFileSystem(
  fileSystem: FileSystem,
  behavior: DeviceBehavior,
  injectFault: InjectFault,
  batchBytes: number,
): FileSystem {
  return {
    ...fileSystem,
    getFreeBytes: async () => behavior.freeBytes ?? 32e9,
    async writeFile(path, content) {
      await injectFault(behavior.fileWriting);
      await fileSystem.writeFile(path, content);
    },
    async openWriter(path) {
      if (path.endsWith('.pdf')) await injectFault(behavior.pdfWriting);
      const writer = await fileSystem.openWriter(path);
      let bytesWritten = 0;
      return {
        close: writer.close,
        async write(bytes) {
          bytesWritten += bytes.length;
          const isPastZipMidpoint = path.endsWith('.zip') && bytesWritten > batchBytes / 2;
          if (isPastZipMidpoint) await injectFault(behavior.zipWriting);
          await writer.write(bytes);
        },
      };
    },
  };
}

/** Wraps `adapters` so that they behave as a scenario describes. */
export function createScriptedDevice(
  adapters: NodeAdapters,
  batchBytes: number,
  initialBehavior?: DeviceBehavior,
): ScriptedDevice {
  const { fileSystem, keyValueStorage, network, textRecognizer } = adapters;
  const behavior = { ...initialBehavior };
  const { transferServer, ...serverControls } = createScriptedServer(fileSystem, behavior);
  const lifecycle = new EventEmitter();
  let heldCallCount = 0;

  const injectFault: InjectFault = async (fault) => {
    if (fault === 'failing') throw new Error('Failure injected by the scenario');
    if (fault === 'held') {
      heldCallCount += 1;
      await new Promise(() => {});
    }
  };

  return {
    getHeldCallCount: () => heldCallCount,
    controls: {
      ...serverControls,
      changeBehavior: (changes) => Object.assign(behavior, changes),
      moveToBackground: () => lifecycle.emit('foreground', false),
    },
    adapters: {
      ...adapters,
      transferServer,
      fileSystem: createScriptedFileSystem(fileSystem, behavior, injectFault, batchBytes),
      photoSources: createScriptedPhotoSources(adapters, behavior),
      appLifecycle: {
        reloadApp: () => {},
        onForegroundChange(listener) {
          lifecycle.on('foreground', listener);
          return () => lifecycle.off('foreground', listener);
        },
      },
      keyValueStorage: {
        ...keyValueStorage,
        listKeys: () => injectFault(behavior.storageReading).then(keyValueStorage.listKeys),
      },
      network: {
        ...network,
        async getWifiAddress() {
          const { wifiAddress = '192.168.1.23' } = behavior;
          if (wifiAddress === 'held') await injectFault('held');
          return wifiAddress;
        },
      },
      textRecognizer: {
        async recognizeText(imagePath, script) {
          await injectFault(behavior.ocr);
          return textRecognizer.recognizeText(imagePath, script);
        },
      },
    },
  };
}
