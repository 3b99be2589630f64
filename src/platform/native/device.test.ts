import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { mockAppState } from '../../../test/support/nativeMocks';
import { appLifecycle, clipboard, haptics, keepAwake, systemUi } from './device';

/** A library call as it behaves on Android while the app has no activity. */
function mockRejectingCall() {
  return jest.fn().mockRejectedValue(new Error('The current activity is no longer available'));
}

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: mockRejectingCall(),
  selectionAsync: mockRejectingCall(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: mockRejectingCall(),
  deactivateKeepAwake: mockRejectingCall(),
}));
jest.mock('expo-linking', () => ({ openSettings: mockRejectingCall() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: mockRejectingCall() }));

describe('appLifecycle', () => {
  test.each([
    [['inactive', 'active'], []],
    [['inactive', 'background'], [false]],
    [
      ['background', 'inactive', 'active'],
      [false, true],
    ],
  ] as const)('reports the states %j as %j', (states, expectedValues) => {
    const emitAppState = mockAppState();
    const listener = jest.fn();
    appLifecycle.onForegroundChange(listener);

    states.forEach(emitAppState);

    expect(listener.mock.calls.flat()).toEqual(expectedValues);
  });

  test('reports nothing after unsubscribe', () => {
    const emitAppState = mockAppState();
    const listener = jest.fn();
    const unsubscribe = appLifecycle.onForegroundChange(listener);

    unsubscribe();
    emitAppState('background');

    expect(listener).not.toHaveBeenCalled();
  });
});

test.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
] as const)('keepAwake.%s uses the one tag and never rejects', async (method, libraryFunction) => {
  await keepAwake[method]();

  expect(libraryFunction).toHaveBeenCalledWith('share');
});

test.each([
  ['notifySuccess', haptics.notifySuccess, notificationAsync],
  ['notifySelection', haptics.notifySelection, selectionAsync],
  ['hideSplashScreen', systemUi.hideSplashScreen, hide],
  ['openAppSettings', systemUi.openAppSettings, openSettings],
])('%s calls its library', (_name, method, libraryFunction) => {
  method();

  expect(libraryFunction).toHaveBeenCalledTimes(1);
});

test('copies text to the clipboard', async () => {
  await clipboard.copyText('Invoice');

  expect(setStringAsync).toHaveBeenCalledWith('Invoice');
});

describe('applyAppearance', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  test.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ] as const)('maps %s to the color scheme %s', (appearance, expectedScheme) => {
    systemUi.applyAppearance(appearance, '#FFFFFF');

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });

  test("sets the root view's background", () => {
    systemUi.applyAppearance('dark', '#0F172A');

    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#0F172A');
  });
});
