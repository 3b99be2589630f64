import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useShareStore } from '../../hooks/useStores';

const TIPS = ['sameNetwork', 'guestNetwork', 'vpn', 'scheme'] as const;

export function ConnectionHelp(): ReactNode {
  const { t } = useTranslation();
  const isVisible = useShareStore((state) => state.isConnectionHelpVisible);
  useAnnouncement(isVisible ? t('share.help.title') : null);
  if (!isVisible) return null;

  return (
    <Notice icon="help-circle" tone="warning" title={t('share.help.title')}>
      {TIPS.map((tip) => (
        <View key={tip} style={styles.tip}>
          <AppText variant="bodySmall" aria-hidden>
            •
          </AppText>
          <AppText variant="bodySmall" style={styles.tipText}>
            {t(`share.help.${tip}`)}
          </AppText>
        </View>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', gap: 6, marginTop: 2 },
  tipText: { flex: 1 },
});
