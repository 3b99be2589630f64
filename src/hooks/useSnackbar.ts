import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

export const SnackbarContext = createContext<(message: string) => void>(() => {});

export function useSnackbar(): (message: string) => void {
  return use(SnackbarContext);
}

/** Returns a function that tells the user if the change that it receives cannot be saved. */
export function useSaveChange(): (change: Promise<unknown>) => void {
  const { t } = useTranslation();
  const showMessage = useSnackbar();
  return (change) => void change.catch(() => showMessage(t('common.saveFailed')));
}
