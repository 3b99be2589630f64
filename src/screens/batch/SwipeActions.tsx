import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { GUTTER, RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/styles';

const ACTIONS = [
  { kind: 'rename', icon: 'pencil', background: 'primary' },
  { kind: 'delete', icon: 'trash-outline', background: 'danger' },
] as const;

interface Props {
  /** While the row covers the actions, screen readers skip them. */
  isRevealed: boolean;
  onAction: (kind: 'rename' | 'delete') => void;
}

export function SwipeActions({ isRevealed, onAction }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View aria-hidden={!isRevealed} style={styles.actions}>
      {ACTIONS.map(({ kind, icon, background }) => (
        <Touchable
          key={kind}
          aria-label={t(`common.${kind}`)}
          onPress={() => onAction(kind)}
          style={[styles.action, { backgroundColor: palette[background] }]}
        >
          <Icon name={icon} color="onPrimary" size={22} />
          <AppText variant="labelSmall" color="onPrimary" isChrome>
            {t(`common.${kind}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: 8,
    paddingVertical: 4,
    paddingRight: GUTTER,
    marginLeft: -8,
  },
  action: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
});
