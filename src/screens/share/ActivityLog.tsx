import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SectionLabel } from '../../components/SectionLabel';
import { useShareStore } from '../../hooks/useStores';
import { createCardStyle, createStylesHook } from '../../theme/styles';
import { ActivityEntry, LogRow } from './ActivityEntry';

export function ActivityLog(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const activity = useShareStore((state) => state.activity);
  return (
    <>
      <SectionLabel>{t('share.activity.title')}</SectionLabel>
      <View style={styles.card}>
        {activity.length === 0 && (
          <LogRow icon="radio-outline" title={t('share.activity.waiting')} />
        )}
        {activity.map((row, index) => (
          <Fragment key={row.id}>
            {index > 0 && <Divider bold />}
            <ActivityEntry row={row} />
          </Fragment>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { ...createCardStyle(palette), paddingHorizontal: 12 },
}));
