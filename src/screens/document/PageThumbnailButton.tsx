import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Thumbnail } from '../../components/documents/Thumbnail';
import { Touchable } from '../../components/Touchable';
import type { Page } from '../../model/document';
import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/styles';

/** The border and padding on both sides of the thumbnail. */
const FRAME_WIDTH = 8;

interface Props {
  page: Page;
  position: number;
  total: number;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PageThumbnailButton({
  page,
  position,
  total,
  width,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('document.pageLabel', { position, total })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <Thumbnail path={page.thumbnailPath} width={width - FRAME_WIDTH} />
      <View style={[styles.number, isSelected && styles.selectedNumber]}>
        <AppText variant="labelSmall" color="onPrimary" allowFontScaling={false}>
          {position}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: { padding: 1, borderWidth: 3, borderColor: 'transparent', borderRadius: RADIUS.control },
  selectedButton: { borderColor: palette.primary },
  number: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: 6,
    backgroundColor: palette.backdrop,
  },
  selectedNumber: { backgroundColor: palette.primary },
}));
