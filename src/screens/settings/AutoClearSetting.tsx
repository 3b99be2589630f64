import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow } from '../../components/ListRow';
import { useSaveChange } from '../../hooks/useSnackbar';
import { useSetting, useSettingsStore } from '../../hooks/useStores';

export function AutoClearSetting(): ReactNode {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const isEnabled = useSetting('autoClearAfterTransfer');
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      icon="trash-outline"
      title={t('settings.autoClear.title')}
      hint={t(isEnabled ? 'settings.autoClear.onHint' : 'settings.autoClear.offHint')}
      onPress={() => saveChange(updateSettings({ autoClearAfterTransfer: !isEnabled }))}
      trailing={
        // The whole row is the control, so the switch only shows its state.
        <View aria-hidden style={styles.indicator}>
          <Switch value={isEnabled} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
