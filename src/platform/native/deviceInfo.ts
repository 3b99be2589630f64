import Constants from 'expo-constants';
import { modelName, osVersion } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { DeviceInfo } from '../device';

const UNKNOWN_VALUE = 'unknown';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ supportAddress: z.string() }),
});

export function createNativeDeviceInfo(): DeviceInfo {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  // expo-device's `osName` is a build fingerprint on some Android phones.
  const systemName = Platform.OS === 'ios' ? 'iOS' : 'Android';
  return {
    appVersion: version,
    modelName: modelName ?? UNKNOWN_VALUE,
    systemVersion: `${systemName} ${osVersion ?? UNKNOWN_VALUE}`,
    supportAddress: extra.supportAddress,
    getLocales,
  };
}
