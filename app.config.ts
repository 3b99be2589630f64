// Expo compiles only this file. tsx lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import type { CatalogueWithoutSingular } from './src/i18n/catalogue';
import { CATALOGUES } from './src/i18n/locales';

function toInfoPlistStrings({ permissions }: CatalogueWithoutSingular): Record<string, string> {
  return {
    NSCameraUsageDescription: permissions.camera,
    NSLocalNetworkUsageDescription: permissions.localNetwork,
  };
}

/** Adds the catalogues' languages and permission prompts to `config`, which is app.json. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const locales = Object.fromEntries(
    Object.entries(CATALOGUES).map(([language, catalogue]) => [
      language === 'zh' ? 'zh-Hans' : language,
      { ios: toInfoPlistStrings(catalogue) },
    ]),
  );
  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: { ...config.ios?.infoPlist, ...toInfoPlistStrings(CATALOGUES.en) },
    },
    locales,
    plugins: [
      ...(config.plugins ?? []),
      ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ],
  };
}
