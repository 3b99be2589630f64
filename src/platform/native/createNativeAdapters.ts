import type { Adapters } from '../adapters';
import { createId } from './createId';
import { appLifecycle, clipboard, haptics, keepAwake, systemUi } from './device';
import { createNativeDeviceInfo } from './deviceInfo';
import { fileSystem } from './fileSystem';
import { createNativeImageProcessor } from './imageProcessor';
import { keyValueStorage } from './keyValueStorage';
import { mailComposer } from './mailComposer';
import { network } from './network';
import { photoSources } from './photoSources';
import { createNativeTextRecognizer } from './textRecognizer';
import { createNativeTransferServer } from './transferServer';

export function createNativeAdapters(): Adapters {
  return {
    appLifecycle,
    clipboard,
    createId,
    deviceInfo: createNativeDeviceInfo(),
    fileSystem,
    haptics,
    imageProcessor: createNativeImageProcessor(fileSystem),
    keepAwake,
    keyValueStorage,
    mailComposer,
    network,
    photoSources,
    systemUi,
    textRecognizer: createNativeTextRecognizer(fileSystem),
    transferServer: createNativeTransferServer(fileSystem),
  };
}
