import appConfig from '../app.json';
import type { Adapters } from '../src/platform/adapters';

/** The capabilities that a computer lacks or does not need, in Node and in the browser. */
export const INERT_ADAPTERS = {
  appLifecycle: { onForegroundChange: () => () => {}, reloadApp: () => {} },
  clipboard: { copyText: async () => {} },
  deviceInfo: {
    appVersion: appConfig.expo.version,
    modelName: 'Preview',
    systemVersion: 'Preview',
    supportAddress: appConfig.expo.extra.supportAddress,
    getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
  },
  haptics: { notifySuccess() {}, notifySelection() {} },
  keepAwake: { activate: async () => {}, deactivate: async () => {} },
  mailComposer: { composeMail: async () => 'unavailable' },
  photoSources: {
    hasCameraPermission: async () => true,
    requestCameraPermission: async () => true,
    launchCamera: async () => ({ status: 'unavailable' }),
    launchScanner: async () => ({ status: 'unavailable' }),
    launchPhotoPicker: async () => ({ status: 'unavailable' }),
    takePendingPhotoUris: async () => [],
  },
  systemUi: { hideSplashScreen() {}, openAppSettings() {}, applyAppearance() {} },
} satisfies Partial<Adapters>;
