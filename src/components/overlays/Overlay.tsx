import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

interface Props {
  /** Called for Android back, a tap on the backdrop and the screen reader's escape gesture. */
  onDismiss: () => void;
  /** A stray tap on the backdrop then does not discard the input. */
  hasUnsavedInput?: boolean;
  /** Positions the surface on the screen. */
  style: StyleProp<ViewStyle>;
  surfaceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer that is open for as long as it is mounted. */
export function Overlay({
  onDismiss,
  hasUnsavedInput,
  style,
  surfaceStyle,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  // Paper fades in only when `visible` changes, so the first render passes false.
  const isVisible = useDeferredValue(true, false);
  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={!hasUnsavedInput}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={style}
        contentContainerStyle={surfaceStyle}
      >
        {children}
      </Modal>
    </Portal>
  );
}
