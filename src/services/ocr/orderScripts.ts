import { OCR_SCRIPTS, type OcrScript } from '../../model/settings';
import type { DeviceLocale } from '../../platform/device';

const SCRIPT_BY_LANGUAGE: Record<string, OcrScript> = {
  zh: 'chinese',
  yue: 'chinese',
  ja: 'japanese',
  ko: 'korean',
  hi: 'devanagari',
  kok: 'devanagari',
  mai: 'devanagari',
  mr: 'devanagari',
  ne: 'devanagari',
  sa: 'devanagari',
};

/** Returns every script once, starting with those of `locales`. */
export function orderScripts(locales: readonly DeviceLocale[]): OcrScript[] {
  const localeScripts = locales.map(
    ({ languageCode }) => SCRIPT_BY_LANGUAGE[languageCode ?? ''] ?? 'latin',
  );
  return [...new Set([...localeScripts, ...OCR_SCRIPTS])];
}
