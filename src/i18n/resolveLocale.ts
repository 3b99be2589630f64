import { LANGUAGES, type Settings } from '../model/settings';
import type { DeviceLocale } from '../platform/device';

/** Returns the BCP 47 tag to display in. It keeps the device's region for that language, if any. */
export function resolveLocale(
  language: Settings['language'],
  deviceLocales: readonly DeviceLocale[],
): string {
  const acceptedLanguages: readonly string[] = language === 'system' ? LANGUAGES : [language];
  const match = deviceLocales.find(({ languageCode }) =>
    acceptedLanguages.includes(languageCode ?? ''),
  );
  if (!match) return language === 'system' ? 'en' : language;
  return [match.languageCode, match.regionCode].filter(Boolean).join('-');
}
