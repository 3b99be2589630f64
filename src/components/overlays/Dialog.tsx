import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { GUTTER, RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/styles';
import type { Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Overlay } from './Overlay';
import { OverlayActions, type OverlayActionsProps } from './OverlayActions';

const MAX_DIALOG_WIDTH = 350;

export interface DialogProps extends OverlayActionsProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  hasUnsavedInput?: boolean;
  children?: ReactNode;
}

/** A centred dialog. It stays above the keyboard, and its content scrolls while its buttons do not. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  hasUnsavedInput,
  children,
  ...actionProps
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const windowSize = useWindowDimensions();
  const width = Math.min(MAX_DIALOG_WIDTH, windowSize.width - 2 * GUTTER);
  const maxHeight = windowSize.height - insets.top - insets.bottom - keyboardHeight - GUTTER;

  return (
    <Overlay
      onDismiss={actionProps.onDismiss}
      hasUnsavedInput={hasUnsavedInput}
      style={[styles.position, { paddingBottom: keyboardHeight }]}
      surfaceStyle={styles.surface}
    >
      <View role="dialog" style={[styles.dialog, { width, maxHeight }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            {icon && (
              <View style={styles.icon}>
                <IconTile icon={icon} tone={tone} size={64} isRound />
              </View>
            )}
            <AppText role="heading" variant="titleLarge" isCentered>
              {title}
            </AppText>
            {message && (
              <AppText color="secondaryText" isCentered>
                {message}
              </AppText>
            )}
          </View>
          {children}
        </ScrollView>
        <OverlayActions {...actionProps} />
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  position: { alignItems: 'center' },
  surface: { borderRadius: RADIUS.overlay, backgroundColor: palette.raised },
  dialog: { gap: 20, padding: 20 },
  content: { gap: 16 },
  heading: { gap: 6, paddingTop: 4 },
  icon: { alignSelf: 'center', marginBottom: 8 },
}));
