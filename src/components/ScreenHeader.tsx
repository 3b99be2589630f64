import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactLayout } from '../hooks/useLayoutSize';
import { useScreenNavigation } from '../hooks/useScreenNavigation';
import { boundedWidth, GUTTER, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/styles';
import { AppText } from './AppText';
import { SquareIconButton, type SquareIconButtonProps } from './SquareIconButton';

export function HeaderButton(props: SquareIconButtonProps): ReactNode {
  return <SquareIconButton color="onHeader" background="headerButton" {...props} />;
}

function BackButton(): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenNavigation();
  return <HeaderButton icon="arrow-back" label={t('common.back')} onPress={goBack} />;
}

interface Props {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the title, on the header's background. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          {leading}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={isCompact ? 'titleMedium' : 'headlineSmall'}
              color="onHeader"
              isChrome
              numberOfLines={2}
            >
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="bodySmall" color="onHeaderSecondary" isChrome numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { backgroundColor: palette.header },
  content: { ...boundedWidth, gap: 16, padding: GUTTER, paddingTop: 8 },
  titleRow: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  trailing: { flexDirection: 'row', gap: 8 },
}));
