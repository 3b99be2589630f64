import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToScanButton } from '../../components/BackToScanButton';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { Screen, ScrollingContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusMessage } from '../../components/StatusMessage';

export function EmptyBatchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('batch.title')} />
      <ScrollingContent>
        <StatusMessage
          illustration={<Illustration symbol="add" />}
          title={t('batch.empty.title')}
          message={t('batch.empty.message')}
        >
          <BackToScanButton />
        </StatusMessage>
      </ScrollingContent>
    </Screen>
  );
}

interface NoMatchesProps {
  query: string;
  onClearSearch: () => void;
}

export function NoMatches({ query, onClearSearch }: NoMatchesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollingContent>
      <StatusMessage
        illustration={<Illustration symbol="search" />}
        title={t('batch.noMatches.title')}
        message={t('batch.noMatches.message', { query })}
      >
        <Button variant="secondary" label={t('batch.noMatches.showAll')} onPress={onClearSearch} />
      </StatusMessage>
    </ScrollingContent>
  );
}
