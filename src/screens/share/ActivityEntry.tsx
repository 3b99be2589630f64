import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormats } from '../../hooks/useFormats';
import type { DownloadEvent } from '../../model/shareSession';
import type { ActivityRow } from '../../services/share/shareStatus';
import type { ColorName } from '../../theme/palette';

/** Screen readers announce a download's progress in steps of this size. */
const ANNOUNCED_PERCENT_STEP = 25;

const DOWNLOAD_ICONS = {
  started: { icon: 'arrow-down-circle', iconColor: 'primaryText' },
  complete: { icon: 'checkmark-circle', iconColor: 'successText' },
  aborted: { icon: 'close-circle', iconColor: 'dangerText' },
} as const;

interface LogRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  announcement?: string;
  trailingText?: string;
  children?: ReactNode;
}

export function LogRow({
  icon,
  iconColor = 'secondaryText',
  title,
  announcement = title,
  trailingText,
  children,
}: LogRowProps): ReactNode {
  useAnnouncement(announcement);
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <AppText variant="labelLarge" style={styles.title}>
            {title}
          </AppText>
          {trailingText && (
            <AppText variant="bodySmall" color="secondaryText">
              {trailingText}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

function DownloadEntry({
  fileName,
  download,
}: {
  fileName: string;
  download: DownloadEvent;
}): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize, formatTime } = useFormats();
  const { status, bytesSent, totalBytes, clientIp, at } = download;
  const percent = Math.floor((100 * bytesSent) / totalBytes);
  const title = t(`share.activity.${status}`, { percent });
  const sizeProgress = t('share.activity.sizeProgress', {
    sent: formatFileSize(bytesSent),
    total: formatFileSize(totalBytes),
  });

  return (
    <LogRow
      {...DOWNLOAD_ICONS[status]}
      title={title}
      announcement={t(`share.activity.${status}`, {
        percent: percent - (percent % ANNOUNCED_PERCENT_STEP),
      })}
      trailingText={status === 'complete' ? formatTime(new Date(at)) : sizeProgress}
    >
      {status === 'started' && (
        <View style={styles.progress}>
          <ProgressBar label={title} progress={bytesSent / totalBytes} />
        </View>
      )}
      <AppText variant="bodySmall" color="secondaryText" numberOfLines={1}>
        {clientIp} · {fileName}
      </AppText>
    </LogRow>
  );
}

export const ActivityEntry = memo(function ActivityEntry({ row }: { row: ActivityRow }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  if (row.kind === 'download')
    return <DownloadEntry fileName={row.fileName} download={row.download} />;

  const time = formatTime(new Date(row.at));
  return row.kind === 'paused' ? (
    <LogRow
      icon="pause-circle"
      iconColor="warningText"
      title={t('share.paused.title')}
      trailingText={time}
    />
  ) : (
    <LogRow
      icon="laptop-outline"
      title={t('share.activity.pageOpened', { clientIp: row.clientIp })}
      trailingText={time}
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  body: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
  progress: { marginVertical: 6 },
});
