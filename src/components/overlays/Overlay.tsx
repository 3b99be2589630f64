import { createContext, use, useDeferredValue, useEffect, useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

const OverlayCountContext = createContext<(change: number) => void>(() => {});

/** Hides `children` from screen readers while an overlay is open. Paper does that only on iOS. */
export function OverlayBackground({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, changeOverlayCount] = useReducer(
    (count, change: number) => count + change,
    0,
  );
  return (
    <OverlayCountContext value={changeOverlayCount}>
      <View aria-hidden={overlayCount > 0} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </OverlayCountContext>
  );
}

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
  const changeOverlayCount = use(OverlayCountContext);

  useEffect(() => {
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [changeOverlayCount]);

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
