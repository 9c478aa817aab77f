import { t } from 'i18next';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radii, spacing, type Tone, tones } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatText';
import type { SyncSummary } from '../../sync/hooks';

interface StatusPanelProps extends SyncSummary {
  isDownloading: boolean;
}

interface Status {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

const CONNECTION_ICONS = {
  offline: 'wifi-off',
  unreachable: 'cloud-off',
  expired: 'lock-keyhole',
} as const;

export function StatusPanel(props: StatusPanelProps) {
  const { icon, tone, title, message } = getStatus(props);
  const { text, background } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.panel, { backgroundColor: background }]}>
      <View style={styles.heading}>
        <Icon name={icon} size={22} color={text} />
        <Text variant="title" color={text} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="detail" color={text}>
        {message}
      </Text>
    </View>
  );
}

function getStatus({
  connection,
  pendingCount,
  failedCount,
  isDownloading,
}: StatusPanelProps): Status {
  if (connection !== 'online') {
    return {
      icon: CONNECTION_ICONS[connection],
      tone: 'warning',
      title: joinDetails(
        t(`common.sync.${connection}`),
        pendingCount > 0 && t('syncStatus.waitingCount', { count: pendingCount }),
      ),
      message: t(`syncStatus.message.${connection}`),
    };
  }
  if (failedCount > 0) {
    const title = t('syncStatus.failedCount', { count: failedCount });
    return { icon: 'cloud-alert', tone: 'danger', title, message: t('syncStatus.message.failed') };
  }
  if (pendingCount > 0) {
    const title = t('syncStatus.sendingCount', { count: pendingCount });
    return { icon: 'cloud-upload', tone: 'info', title, message: t('syncStatus.message.sending') };
  }
  if (isDownloading) {
    const title = t('syncStatus.downloading');
    const message = t('syncStatus.message.downloading');
    return { icon: 'cloud-download', tone: 'info', title, message };
  }
  const title = t('syncStatus.upToDate');
  return { icon: 'cloud-check', tone: 'success', title, message: t('syncStatus.message.synced') };
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: spacing.card, borderRadius: radii.panel },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
