import type { Adapters } from '../../src/platform/adapters';
import type { DeviceLocale } from '../../src/platform/device';
import type { FileSystem } from '../../src/platform/fileSystem';
import type { TransferServer } from '../../src/platform/transferServer';
import { RENDER_ERROR_MESSAGE, type Session } from '../companion/protocol';
import { INERT_ADAPTERS } from '../inertAdapters';
import { bindMethods, COMPANION_ORIGIN, onCompanionEvent } from './companionClient';
import { DIALOG_PHOTO_SOURCES } from './dialogPhotoSources';
import { hideSplashScreen } from './SplashScreen';

function createRemoteFileSystem({ rootPath, hasRenderError }: Session): FileSystem {
  const remote = bindMethods(
    'readBytes',
    'openReader',
    'openWriter',
    'readChunk',
    'writeChunk',
    'closeFile',
  );
  return {
    ...bindMethods(
      'listDirectory',
      'readText',
      'writeFile',
      'deletePath',
      'importFile',
      'deleteTemporaryFiles',
      'getFreeBytes',
    ),
    resolveUri(path) {
      if (hasRenderError) throw new Error(RENDER_ERROR_MESSAGE);
      return `${COMPANION_ORIGIN}/files/${encodeURI(path)}`;
    },
    resolveAbsolutePath: (path) => `${rootPath}/${path}`,
    // Decoded bytes are a view into the whole response, and callers expect offset 0.
    readBytes: async (path) => (await remote.readBytes(path)).slice(),
    async openReader(path) {
      const handle = await remote.openReader(path);
      return {
        read: (maxBytes) => remote.readChunk(handle, maxBytes),
        close: () => remote.closeFile(handle),
      };
    },
    async openWriter(path) {
      const handle = await remote.openWriter(path);
      return {
        write: (bytes) => remote.writeChunk(handle, bytes),
        close: () => remote.closeFile(handle),
      };
    },
  };
}

function createRemoteTransferServer(): TransferServer {
  const remote = bindMethods('startServer', 'stopServer');
  let resolveStop = () => {};
  onCompanionEvent('serverStopped', () => resolveStop());
  return {
    start: remote.startServer,
    // Events use another connection, so the response could overtake the last 'end' events.
    stop: () =>
      new Promise((resolve, reject) => {
        resolveStop = resolve;
        remote.stopServer().catch(reject);
      }),
    onEvent: (listener) => onCompanionEvent('server', ({ serverEvent }) => listener(serverEvent)),
  };
}

function getLocales(): DeviceLocale[] {
  return navigator.languages.map((languageTag) => {
    const { language, region } = new Intl.Locale(languageTag);
    return { languageTag, languageCode: language, regionCode: region ?? null };
  });
}

export function createBrowserAdapters(session: Session): Adapters {
  return {
    ...INERT_ADAPTERS,
    // A hidden tab counts as foreground, because the receiver page opens in a second tab.
    appLifecycle: {
      reloadApp: () => location.reload(),
      onForegroundChange: (listener) =>
        onCompanionEvent('foreground', ({ isForeground }) => listener(isForeground)),
    },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    createId: () => crypto.randomUUID(),
    deviceInfo: { ...INERT_ADAPTERS.deviceInfo, getLocales },
    fileSystem: createRemoteFileSystem(session),
    imageProcessor: bindMethods('writeJpeg'),
    keyValueStorage: bindMethods('listKeys', 'readValues', 'writeValue', 'deleteValues'),
    network: { ...bindMethods('getWifiAddress'), onChange: () => () => {} },
    photoSources: session.hasPhotoDialog
      ? DIALOG_PHOTO_SOURCES
      : bindMethods(
          'hasCameraPermission',
          'requestCameraPermission',
          'launchCamera',
          'launchScanner',
          'launchPhotoPicker',
          'takePendingPhotoUris',
        ),
    systemUi: {
      ...INERT_ADAPTERS.systemUi,
      hideSplashScreen,
      applyAppearance(appearance, backgroundColor) {
        const colorScheme = appearance === 'system' ? 'light dark' : appearance;
        Object.assign(document.documentElement.style, { colorScheme, backgroundColor });
      },
    },
    textRecognizer: bindMethods('recognizeText'),
    transferServer: createRemoteTransferServer(),
  };
}
