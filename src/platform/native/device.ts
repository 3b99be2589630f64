import { reloadAppAsync } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState } from 'react-native';

import type { AppLifecycle, Clipboard, Haptics, KeepAwake, SystemUi } from '../device';

const KEEP_AWAKE_TAG = 'share';

/** For optional effects, which reject on Android while the app has no activity. */
function ignoreError(): void {}

export const appLifecycle: AppLifecycle = {
  onForegroundChange(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
  reloadApp: () => void reloadAppAsync(),
};

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const haptics: Haptics = {
  notifySuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
  },
  notifySelection() {
    selectionAsync().catch(ignoreError);
  },
};

export const keepAwake: KeepAwake = {
  activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreError),
  deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreError),
};

export const systemUi: SystemUi = {
  hideSplashScreen,
  openAppSettings() {
    openSettings().catch(ignoreError);
  },
  applyAppearance(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    setBackgroundColorAsync(backgroundColor).catch(ignoreError);
  },
};
