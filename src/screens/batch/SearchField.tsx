import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SquareIconButton } from '../../components/SquareIconButton';
import { MAX_CHROME_FONT_SCALE, RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/styles';

interface Props {
  value: string;
  onChangeText: (value: string) => void;
}

/** Paper's Searchbar exposes its magnifier and its hidden clear button to screen readers. */
export function SearchField({ value, onChangeText }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={t('batch.search')}
        placeholder={t('batch.search')}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.primaryText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <SquareIconButton
          icon="close-circle"
          label={t('batch.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 8,
    fontSize: 16,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
