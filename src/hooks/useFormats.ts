import { useTranslation } from 'react-i18next';

import { createFormats, type Formats } from '../i18n/formats';

const formatsByLocale: Record<string, Formats> = {};

function getFormats(locale: string): Formats {
  return (formatsByLocale[locale] ??= createFormats(locale));
}

export function useFormats(): Formats {
  return getFormats(useTranslation().i18n.language);
}
