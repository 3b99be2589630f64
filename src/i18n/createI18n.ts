import { createInstance, type i18n } from 'i18next';

import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** `locale` is a BCP 47 tag. Its language selects the catalogue, and all of it selects the formats. */
export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, and the receiver page escapes what it inserts.
    interpolation: { escapeValue: false },
  });
  return instance;
}
