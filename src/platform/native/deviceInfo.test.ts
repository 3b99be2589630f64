import { Platform } from 'react-native';

import { expo as appConfig } from '../../../app.json';
import { createNativeDeviceInfo } from './deviceInfo';

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../../app.json').expo }));
jest.mock('expo-device', () => ({ modelName: null, osVersion: '17' }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'hi-IN' }] }));

const deviceInfo = createNativeDeviceInfo();

test('takes the version and the support address from the app config', () => {
  expect(deviceInfo).toMatchObject({
    appVersion: appConfig.version,
    supportAddress: appConfig.extra.supportAddress,
  });
});

test('names the system and its version', () => {
  expect(deviceInfo.systemVersion).toBe(Platform.select({ ios: 'iOS 17', android: 'Android 17' }));
});

test('reports a missing model name as unknown', () => {
  expect(deviceInfo.modelName).toBe('unknown');
});

test("returns the system's locales", () => {
  expect(deviceInfo.getLocales()).toEqual([{ languageTag: 'hi-IN' }]);
});
