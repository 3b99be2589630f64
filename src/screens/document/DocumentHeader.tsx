import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { RenameDialog } from '../../components/documents/RenameDialog';
import { Icon } from '../../components/Icon';
import { SquareIconButton } from '../../components/SquareIconButton';
import { Touchable } from '../../components/Touchable';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import type { ScanDocument } from '../../model/document';
import { boundedWidth, GUTTER, RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';

interface Props {
  document: ScanDocument;
  onDelete: () => void;
}

export function DocumentHeader({ document, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { goBack } = useScreenNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { title } = document;

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <SquareIconButton
        icon="arrow-back"
        label={t('common.back')}
        color="text"
        background="surfaceVariant"
        onPress={goBack}
      />
      <Touchable
        aria-label={t('document.renameLabel', { title })}
        onPress={() => setIsRenaming(true)}
        style={styles.titleButton}
      >
        <AppText variant="titleMedium" isCentered isChrome numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <Icon name="pencil" color="secondaryText" size={16} />
      </Touchable>
      <SquareIconButton
        icon="trash-outline"
        label={t('document.deleteDocument')}
        color="dangerText"
        background="surfaceVariant"
        onPress={onDelete}
      />
      {isRenaming && <RenameDialog document={document} onDismiss={() => setIsRenaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...boundedWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  titleButton: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  title: { flexShrink: 1 },
});
