import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import {
  DocumentActionOverlay,
  type DocumentAction,
} from '../../components/documents/DocumentActionOverlay';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { Notice } from '../../components/Notice';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useBatchStore, useCaptureStore } from '../../hooks/useStores';
import type { ScanDocument } from '../../model/document';

const VISIBLE_DOCUMENT_COUNT = 3;

export function LatestDocuments({ latestDocument }: { latestDocument: ScanDocument }): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenNavigation();
  const capturePhotos = useCaptureStore((state) => state.capturePhotos);
  const earlierDocuments = useBatchStore(
    useShallow((state) => state.documents.slice(-VISIBLE_DOCUMENT_COUNT, -1).reverse()),
  );
  const [action, setAction] = useState<DocumentAction | null>(null);
  const { id, title, ocrStatus } = latestDocument;

  return (
    <>
      {ocrStatus === 'failed' && (
        <Notice
          icon="alert-circle"
          tone="warning"
          title={t('scan.savedWithoutText.title')}
          message={t('scan.savedWithoutText.message', { title })}
          actions={[
            {
              label: t('scan.savedWithoutText.open'),
              onPress: () => openScreen(`/document/${id}`),
            },
          ]}
        />
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="titleMedium" style={styles.title}>
          {t('scan.latest')}
        </AppText>
        <Button variant="text" label={t('scan.seeAll')} onPress={() => openScreen('/batch')} />
      </View>
      <DocumentRow document={latestDocument} onAction={setAction} />
      <Button
        variant="tonal"
        icon="add"
        label={t('scan.addPageTo', { title })}
        onPress={() => capturePhotos('camera', { kind: 'appendPage', documentId: id })}
      />
      {earlierDocuments.map((document) => (
        <DocumentRow key={document.id} document={document} onAction={setAction} />
      ))}
      {action && <DocumentActionOverlay action={action} onChange={setAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The margins offset the padding of the text button.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -4,
    marginBottom: -8,
    marginRight: -8,
  },
  title: { flex: 1, marginLeft: 4 },
});
