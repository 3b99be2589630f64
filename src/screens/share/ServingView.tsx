import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueueProgressRow } from '../../components/QueueProgressRow';
import { ScrollingContent } from '../../components/Screen';
import { ActivityLog } from './ActivityLog';
import { AddressCard } from './AddressCard';
import { AutoClearCountdown } from './AutoClearCountdown';
import { ConnectionHelp } from './ConnectionHelp';

interface Props {
  /** The IP address and port. */
  host: string;
  onStop: () => void;
}

export function ServingView({ host, onStop }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollingContent hasBottomBar>
        <QueueProgressRow />
        <AddressCard host={host} />
        <Notice
          icon="phone-portrait-outline"
          tone="primary"
          title={t('share.keepOpen.title')}
          message={t('share.keepOpen.message')}
        />
        <ConnectionHelp />
        <ActivityLog />
      </ScrollingContent>
      <BottomBar>
        <View style={styles.controls}>
          <AutoClearCountdown />
          <Button
            variant="secondary"
            icon="stop-circle-outline"
            label={t('share.stop')}
            onPress={onStop}
          />
        </View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, gap: 8, marginHorizontal: 12, marginVertical: 4 },
});
