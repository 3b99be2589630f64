import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { OcrStatusPill } from '../../components/documents/OcrStatusPill';
import { Notice } from '../../components/Notice';
import { SquareIconButton } from '../../components/SquareIconButton';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsCompactLayout } from '../../hooks/useLayoutSize';
import { hasText, type Page, type ScanDocument } from '../../model/document';
import { boundedWidth, GUTTER, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { SelectableText } from './SelectableText';
import { useRecognition } from './useRecognition';

interface Props {
  document: ScanDocument;
  page: Page;
  query: string;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export function TextPanel({
  document,
  page,
  query,
  isExpanded,
  onToggleExpanded,
}: Props): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const isCompact = useIsCompactLayout();
  const { retryOcr } = useRecognition(document.id);
  const { pages, ocrStatus } = document;

  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText role="heading" variant="titleSmall" isChrome>
            {pages.length === 1
              ? t('document.text.title')
              : t('document.text.titleWithPage', {
                  position: pages.indexOf(page) + 1,
                  total: pages.length,
                })}
          </AppText>
          {!isCompact && hasText(page) && ocrStatus !== 'pending' && (
            <OcrStatusPill document={document} />
          )}
        </View>
        {hasText(page) && (
          <SquareIconButton
            icon="copy-outline"
            color="primaryText"
            label={t('document.text.copy')}
            onPress={() => copyText(page.text, t('document.text.copied'))}
          />
        )}
        <SquareIconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={t(isExpanded ? 'document.text.collapse' : 'document.text.expand')}
          onPress={onToggleExpanded}
        />
      </View>
      {hasText(page) ? (
        <SelectableText key={page.id} text={page.text} query={query} />
      ) : (
        <ScrollView>
          <Notice
            icon="alert-circle"
            tone="warning"
            title={t('batch.status.failed')}
            message={isCompact ? undefined : t('document.text.failed')}
            actions={
              ocrStatus === 'failed'
                ? [{ label: t('common.retry'), icon: 'refresh', onPress: retryOcr }]
                : undefined
            }
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...boundedWidth, flex: 1, paddingHorizontal: GUTTER, paddingBottom: 8 },
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -8,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    padding: 4,
    paddingRight: 0,
  },
});
