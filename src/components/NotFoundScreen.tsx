import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToScanButton } from './BackToScanButton';
import { Illustration } from './Illustration';
import { Screen, ScrollingContent } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { StatusMessage } from './StatusMessage';

export function NotFoundScreen(texts: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} />
      <ScrollingContent>
        <StatusMessage illustration={<Illustration symbol="question" />} {...texts}>
          <BackToScanButton />
        </StatusMessage>
      </ScrollingContent>
    </Screen>
  );
}
