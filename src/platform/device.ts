import type { Settings } from '../model/settings';
import type { Unsubscribe } from './subscription';

export interface DeviceLocale {
  /** A BCP 47 tag, such as 'en-GB'. */
  languageTag: string;
  languageCode: string | null;
  regionCode: string | null;
}

export interface DeviceInfo {
  appVersion: string;
  modelName: string;
  /** The operating system and its version, such as 'iOS 18.2'. */
  systemVersion: string;
  supportAddress: string;
  /** In the user's order of preference. */
  getLocales(): DeviceLocale[];
}

export interface AppLifecycle {
  /** The 'inactive' state of iOS counts as foreground. */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Starts JavaScript and the native modules again, like a new launch. */
  reloadApp(): void;
}

/** Neither method rejects, and both are idempotent. */
export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MailComposer {
  composeMail(draft: MailDraft): Promise<'opened' | 'unavailable'>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  notifySuccess(): void;
  notifySelection(): void;
}

export interface SystemUi {
  hideSplashScreen(): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): void;
  /** Applies the appearance to the keyboard, the system dialogs and the root view. */
  applyAppearance(appearance: Settings['appearance'], backgroundColor: string): void;
}
