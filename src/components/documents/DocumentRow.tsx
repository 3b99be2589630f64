import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import type { ScanDocument } from '../../model/document';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook, createThumbnailRowStyle } from '../../theme/styles';
import { SelectionMark } from '../SelectionMark';
import { SquareIconButton } from '../SquareIconButton';
import { Touchable } from '../Touchable';
import type { DocumentAction } from './DocumentActionOverlay';
import { DocumentSummary } from './DocumentSummary';

interface DocumentRowProps {
  document: ScanDocument;
  query?: string;
  isDisabled?: boolean;
  onAction: (action: DocumentAction) => void;
  onLongPress?: () => void;
}

/** Opens Document Detail, at the first match of `query`. */
export const DocumentRow = memo(function DocumentRow({
  document,
  query = '',
  isDisabled,
  onAction,
  onLongPress,
}: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openScreen } = useScreenNavigation();
  return (
    // The menu button is a sibling of the row, because screen readers skip nested buttons.
    <View style={styles.container}>
      <Touchable
        onPress={() =>
          openScreen({ pathname: '/document/[id]', params: { id: document.id, query } })
        }
        onLongPress={onLongPress}
        disabled={isDisabled}
        style={[styles.row, styles.rowWithMenu]}
      >
        <DocumentSummary document={document} query={query} />
      </Touchable>
      <View style={styles.menuButton}>
        <SquareIconButton
          icon="ellipsis-horizontal"
          label={t('batch.rowActions', { title: document.title })}
          onPress={() => onAction({ kind: 'menu', document })}
        />
      </View>
    </View>
  );
});

interface SelectableDocumentRowProps {
  document: ScanDocument;
  query: string;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectableDocumentRow({
  document,
  query,
  isSelected,
  onToggle,
}: SelectableDocumentRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={document.title}
      aria-checked={isSelected}
      onPress={onToggle}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <DocumentSummary document={document} query={query} />
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  // The background hides the swipe actions while the row shows its translucent pressed state.
  container: {
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.background,
  },
  row: createThumbnailRowStyle(palette),
  rowWithMenu: { paddingRight: TOUCH_TARGET_SIZE },
  selectedRow: { borderColor: palette.primaryText, backgroundColor: palette.primaryTint },
  menuButton: { position: 'absolute', right: 4 },
}));
