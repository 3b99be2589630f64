import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import licences from '../../../assets/licences.generated.json';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { OverlayActions } from '../../components/overlays/OverlayActions';
import { Sheet } from '../../components/overlays/Sheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { boundedWidth, GUTTER } from '../../theme/metrics';

type LicensedPackage = (typeof licences.packages)[number];

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);
  const closeSheet = () => setOpenPackage(null);

  return (
    <Screen>
      <ScreenHeader
        title={t('about.licences.title')}
        subtitle={t('about.licences.packageCount', { count: licences.packages.length })}
      />
      <FlatList
        data={licences.packages}
        renderItem={({ item }) => (
          <ListRow
            icon="cube-outline"
            title={item.name}
            hint={`${item.version} · ${item.licence}`}
            onPress={() => setOpenPackage(item)}
          />
        )}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + GUTTER }]}
      />
      {openPackage && (
        <Sheet title={openPackage.name} subtitle={openPackage.licence} onDismiss={closeSheet}>
          <ScrollView style={styles.licenceText}>
            <AppText variant="bodySmall" selectable>
              {licences.texts[openPackage.textIndex]}
            </AppText>
          </ScrollView>
          <OverlayActions dismissLabel={t('common.close')} onDismiss={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...boundedWidth, gap: 8, padding: GUTTER },
  licenceText: { paddingHorizontal: 4 },
});
