import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Screen } from '../../components/Screen';
import type { ScanDocument } from '../../model/document';
import { createStylesHook } from '../../theme/styles';
import { DocumentHeader } from './DocumentHeader';
import { PageGallery } from './PageGallery';
import { PageToolbar } from './PageToolbar';
import { ProcessingStatus } from './ProcessingStatus';
import { TextPanel } from './TextPanel';
import { ThumbnailStrip } from './ThumbnailStrip';
import { usePageIndex } from './usePageIndex';

interface Props {
  document: ScanDocument;
  query: string;
  onDelete: () => void;
}

export function DocumentView({ document, query, onDelete }: Props): ReactNode {
  const styles = useStyles();
  const isDark = useTheme().dark;
  const [pageIndex, setPageIndex] = usePageIndex(document, query);
  const [isTextExpanded, setIsTextExpanded] = useState(false);
  const { pages } = document;
  const page = pages[pageIndex];
  if (!page) throw new RangeError(`pageIndex must be below ${pages.length}, received ${pageIndex}`);

  return (
    <Screen statusBarStyle={isDark ? 'light' : 'dark'}>
      <DocumentHeader document={document} onDelete={onDelete} />
      <View style={styles.body}>
        {!isTextExpanded && (
          <View style={styles.viewer}>
            <PageGallery
              pages={pages}
              pageIndex={pageIndex}
              query={query}
              onPageIndexChange={setPageIndex}
            />
            {pages.length > 1 && (
              <ThumbnailStrip
                pages={pages}
                pageIndex={pageIndex}
                onPageIndexChange={setPageIndex}
              />
            )}
          </View>
        )}
        <TextPanel
          document={document}
          page={page}
          query={query}
          isExpanded={isTextExpanded}
          onToggleExpanded={() => setIsTextExpanded(!isTextExpanded)}
        />
        <ProcessingStatus document={document} />
      </View>
      <PageToolbar document={document} page={page} />
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  body: { flex: 1 },
  viewer: { flex: 1.9, backgroundColor: palette.viewer },
}));
