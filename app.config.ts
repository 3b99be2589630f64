// Expo compiles only this file. tsx lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { permissions as en } from './src/i18n/locales/en/permissions';

/** The languages to declare to the system, by BCP 47 tag. Simplified Chinese is 'zh-Hans'. */
const PERMISSION_PROMPTS: Record<string, typeof en> = { en };

function toInfoPlistStrings(prompts: typeof en): Record<string, string> {
  return {
    NSCameraUsageDescription: prompts.camera,
    NSLocalNetworkUsageDescription: prompts.localNetwork,
  };
}

/** Adds the catalogue's languages and permission prompts to `config`, which is app.json. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...toInfoPlistStrings(en) } },
    locales: Object.fromEntries(
      Object.entries(PERMISSION_PROMPTS).map(([languageTag, prompts]) => [
        languageTag,
        { ios: toInfoPlistStrings(prompts) },
      ]),
    ),
    plugins: [
      ...(config.plugins ?? []),
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_PROMPTS) }],
    ],
  };
}
