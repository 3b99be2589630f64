import { randomUUID } from 'node:crypto';

import type { Adapters } from '../../src/platform/adapters';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeImageProcessor } from './fakeImageProcessor';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakePhotoSources } from './fakePhotoSources';
import { createFakeTextRecognizer } from './fakeTextRecognizer';
import { createFakeTransferServer } from './fakeTransferServer';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeNetwork() {
  const changes = createEmitter<void>();
  let wifiAddress: string | null = '192.168.1.23';
  return {
    getWifiAddress: async () => wifiAddress,
    onChange: changes.subscribe,
    setWifiAddress(address: string | null, { isSignalled = true } = {}) {
      wifiAddress = address;
      if (isSignalled) changes.emit();
    },
  };
}

function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    activate: async () => void (keepAwake.isActive = true),
    deactivate: async () => void (keepAwake.isActive = false),
  };
  return keepAwake;
}

export function createFakeAdapters() {
  const fileSystem = createFakeFileSystem();
  const foregroundChanges = createEmitter<boolean>();
  return {
    appLifecycle: {
      onForegroundChange: foregroundChanges.subscribe,
      reloadApp: jest.fn(),
      setForeground: foregroundChanges.emit,
    },
    clipboard: { copyText: jest.fn(async () => {}) },
    createId: (): string => randomUUID(),
    deviceInfo: {
      appVersion: '1.0.0',
      modelName: 'Pixel 9',
      systemVersion: 'Android 16',
      supportAddress: 'support@pageferry.example',
      getLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }]),
    },
    fileSystem,
    haptics: { notifySuccess: jest.fn(), notifySelection: jest.fn() },
    imageProcessor: createFakeImageProcessor(fileSystem),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeKeyValueStorage(),
    mailComposer: { composeMail: jest.fn(async (): Promise<'opened' | 'unavailable'> => 'opened') },
    network: createFakeNetwork(),
    photoSources: createFakePhotoSources(fileSystem.disk),
    systemUi: {
      hideSplashScreen: jest.fn(),
      openAppSettings: jest.fn(),
      applyAppearance: jest.fn(),
    },
    textRecognizer: createFakeTextRecognizer(fileSystem),
    transferServer: createFakeTransferServer(fileSystem),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
