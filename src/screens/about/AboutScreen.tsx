import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollingContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useAdapters } from '../../hooks/useStores';
import { RADIUS } from '../../theme/metrics';
import { createCardStyle, createStylesHook } from '../../theme/styles';

const PRIVACY_TOPICS = [
  { name: 'onDevice', icon: 'lock-closed-outline' },
  { name: 'sharing', icon: 'wifi' },
  { name: 'mlKit', icon: 'text-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { appVersion } = useAdapters().deviceInfo;
  const { openScreen } = useScreenNavigation();

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScrollingContent>
        <View style={styles.identity}>
          <Image source={require('../../../assets/logo.png')} aria-hidden style={styles.logo} />
          <View style={styles.texts}>
            <AppText variant="headlineSmall">{t('common.appName')}</AppText>
            <AppText color="secondaryText">{t('about.version', { appVersion })}</AppText>
          </View>
        </View>
        <SectionLabel>{t('about.privacy.title')}</SectionLabel>
        <View style={styles.card}>
          {PRIVACY_TOPICS.map(({ name, icon }) => (
            <View key={name} style={styles.topic}>
              <IconTile icon={icon} />
              <View style={styles.texts}>
                <AppText variant="titleSmall">{t(`about.privacy.${name}.title`)}</AppText>
                <AppText variant="bodySmall" color="secondaryText">
                  {t(`about.privacy.${name}.message`)}
                </AppText>
              </View>
            </View>
          ))}
        </View>
        <ListRow
          icon="code-slash-outline"
          title={t('about.licences.title')}
          onPress={() => openScreen('/licences')}
        />
      </ScrollingContent>
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 8 },
  logo: { width: 72, height: 72, borderRadius: RADIUS.largeCard },
  card: { ...createCardStyle(palette), gap: 20, paddingHorizontal: 12, paddingVertical: 16 },
  topic: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
}));
