import type {
  AppLifecycle,
  Clipboard,
  DeviceInfo,
  Haptics,
  KeepAwake,
  MailComposer,
  SystemUi,
} from './device';
import type { FileSystem } from './fileSystem';
import type { ImageProcessor } from './imageProcessor';
import type { KeyValueStorage } from './keyValueStorage';
import type { Network } from './network';
import type { PhotoSources } from './photoSources';
import type { TextRecognizer } from './textRecognizer';
import type { TransferServer } from './transferServer';

/** Every device capability that the app uses. An entry point creates one set and passes it in. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  /** Returns a random UUID. */
  createId: () => string;
  deviceInfo: DeviceInfo;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  mailComposer: MailComposer;
  network: Network;
  photoSources: PhotoSources;
  systemUi: SystemUi;
  textRecognizer: TextRecognizer;
  transferServer: TransferServer;
}
