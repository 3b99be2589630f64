import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDocumentCaption } from '../../hooks/useDocumentCaption';
import { isSent, type ScanDocument } from '../../model/document';
import { createSnippet } from '../../services/search/createSnippet';
import { findMatches } from '../../services/search/findMatches';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { HighlightedText } from './HighlightedText';
import { OcrStatusPill } from './OcrStatusPill';
import { Thumbnail } from './Thumbnail';

interface Props {
  document: ScanDocument;
  query: string;
}

/** The thumbnail and texts of a row. A match in the text replaces the status with a snippet. */
export function DocumentSummary({ document, query }: Props): ReactNode {
  const { t } = useTranslation();
  const caption = useDocumentCaption(document);
  const snippet = createSnippet(document, query);
  return (
    <>
      <Thumbnail path={document.pages[snippet?.pageIndex ?? 0]?.thumbnailPath} width={60} />
      <View style={styles.texts}>
        <AppText variant="titleSmall" numberOfLines={2}>
          <HighlightedText text={document.title} matches={findMatches(document.title, query)} />
        </AppText>
        <AppText variant="bodySmall" color="secondaryText">
          {caption}
        </AppText>
        {snippet ? (
          <AppText variant="bodySmall" numberOfLines={2} style={styles.snippet}>
            <HighlightedText text={snippet.text} matches={snippet.matches} />
          </AppText>
        ) : (
          <View style={styles.pills}>
            <OcrStatusPill document={document} />
            {isSent(document) && (
              <Pill icon="paper-plane" tone="primary" label={t('batch.status.sent')} />
            )}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  snippet: { marginTop: 4 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 6 },
});
