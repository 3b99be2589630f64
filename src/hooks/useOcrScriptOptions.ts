import { useTranslation } from 'react-i18next';

import { settingsSchema, type Settings } from '../model/settings';

export function useOcrScriptOptions(): {
  value: Settings['ocrScript'];
  label: string;
  hint: string;
}[] {
  const { t } = useTranslation();
  return settingsSchema.shape.ocrScript.options.map((value) => ({
    value,
    label: t(`settings.ocrScript.${value}.label`),
    hint: t(`settings.ocrScript.${value}.hint`),
  }));
}
