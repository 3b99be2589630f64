import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { BottomBar, ToolbarButton } from '../../components/BottomBar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useCaptureStore } from '../../hooks/useStores';
import { createStylesHook, usePalette } from '../../theme/styles';

const BUTTON_SIZE = 80;
const BUTTON_RADIUS = 26;

export function CaptureBar(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const capturePhotos = useCaptureStore((state) => state.capturePhotos);
  const isPickerOpen = useCaptureStore((state) => state.isPickerOpen);
  return (
    <BottomBar>
      <View style={styles.side}>
        <ToolbarButton
          icon="documents-outline"
          label={t('scan.scanStack')}
          isDisabled={isPickerOpen}
          onPress={() => capturePhotos('scanner')}
        />
      </View>
      <View style={styles.buttonSurface}>
        <Touchable
          aria-label={t('scan.takePhoto')}
          disabled={isPickerOpen}
          onPress={() => capturePhotos('camera')}
          style={styles.button}
        >
          <Icon name="scan-outline" color="onPrimary" size={52} />
          <View style={styles.innerIcon}>
            {isPickerOpen ? (
              <ActivityIndicator color={palette.onPrimary} />
            ) : (
              <Icon name="camera" color="onPrimary" size={22} />
            )}
          </View>
        </Touchable>
      </View>
      <View style={styles.side}>
        <ToolbarButton
          icon="images-outline"
          label={t('scan.import')}
          isDisabled={isPickerOpen}
          onPress={() => capturePhotos('photoPicker')}
        />
      </View>
    </BottomBar>
  );
}

const useStyles = createStylesHook((palette) => ({
  side: { flex: 1, flexDirection: 'row', alignSelf: 'center', paddingHorizontal: 8 },
  buttonSurface: {
    marginVertical: 4,
    borderRadius: BUTTON_RADIUS,
    backgroundColor: palette.primary,
    boxShadow: `0 8px 20px ${palette.primaryShadow}`,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_RADIUS,
  },
  innerIcon: { position: 'absolute' },
}));
