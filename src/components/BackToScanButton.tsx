import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenNavigation } from '../hooks/useScreenNavigation';
import { Button } from './Button';

export function BackToScanButton(): ReactNode {
  const { t } = useTranslation();
  const { returnToScreen } = useScreenNavigation();
  return <Button icon="scan" label={t('common.backToScan')} onPress={() => returnToScreen('/')} />;
}
