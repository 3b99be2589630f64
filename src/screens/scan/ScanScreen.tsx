import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedJobNotices } from '../../components/FailedJobNotices';
import { QueueProgressRow } from '../../components/QueueProgressRow';
import { Screen, ScrollingContent } from '../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { StatusMessage } from '../../components/StatusMessage';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useBatchStore } from '../../hooks/useStores';
import { CaptureBar } from './CaptureBar';
import { CountBadge } from './CountBadge';
import { GroupingSheet } from './GroupingSheet';
import { LatestDocuments } from './LatestDocuments';
import { ScanIllustration } from './ScanIllustration';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenNavigation();
  const latestDocument = useBatchStore((state) => state.documents.at(-1));

  return (
    <Screen>
      <ScreenHeader
        title={t('common.appName')}
        subtitle={t('scan.tagline')}
        leading={null}
        trailing={
          <>
            <HeaderButton
              icon="albums-outline"
              label={t('batch.title')}
              onPress={() => openScreen('/batch')}
            />
            <HeaderButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => openScreen('/settings')}
            />
          </>
        }
      >
        <CountBadge onPress={() => openScreen('/share')} />
      </ScreenHeader>
      <ScrollingContent hasBottomBar>
        <QueueProgressRow />
        <FailedJobNotices />
        {latestDocument ? (
          <LatestDocuments latestDocument={latestDocument} />
        ) : (
          <StatusMessage
            illustration={<ScanIllustration />}
            title={t('scan.firstLaunch.title')}
            message={t('scan.firstLaunch.message')}
          />
        )}
      </ScrollingContent>
      <CaptureBar />
      <GroupingSheet />
    </Screen>
  );
}
