import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/styles';
import { AppText } from '../AppText';
import { Overlay } from './Overlay';

/** Leaves a strip of the backdrop to tap. */
const TOP_MARGIN = 48;

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** A bottom sheet. A child that can be tall must scroll. */
export function Sheet({ title, subtitle, leading, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const bounds = {
    width: Math.min(width, MAX_CONTENT_WIDTH),
    maxHeight: height - insets.top - TOP_MARGIN,
    paddingBottom: insets.bottom + GUTTER,
  };

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay onDismiss={onDismiss} style={styles.position} surfaceStyle={styles.surface}>
      <View role="dialog" style={[styles.sheet, bounds]}>
        <View style={styles.heading}>
          {leading}
          <View style={styles.titles}>
            <AppText role="heading" variant="titleMedium" isChrome numberOfLines={3}>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="bodySmall" color="secondaryText" isChrome>
                {subtitle}
              </AppText>
            )}
          </View>
        </View>
        {children}
      </View>
    </Overlay>
  );
}

/** A sheet whose children are a few `ListRow` choices. */
export function ActionSheet({ children, ...sheetProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Sheet {...sheetProps}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.actions}>
        {children}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  position: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0 },
  surface: {
    borderTopLeftRadius: RADIUS.overlay,
    borderTopRightRadius: RADIUS.overlay,
    backgroundColor: palette.raised,
  },
  sheet: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 20 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 4 },
  titles: { flex: 1, gap: 2 },
  actions: { gap: 8 },
}));
