// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Catalogue } from './catalogue';
import { CATALOGUES } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

/** `locale` is a BCP 47 tag. Its language selects the catalogue, and all of it selects the formats. */
export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(CATALOGUES).map(([language, translation]) => [language, { translation }]),
    ),
    initAsync: false,
    // React Native renders strings as text, and the receiver page escapes what it inserts.
    interpolation: { escapeValue: false },
  });
  return instance;
}
