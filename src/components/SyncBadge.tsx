import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import React from 'react';
import { StyleSheet } from 'react-native';
import { colors, tones } from '../constants/theme';
import { type SyncSummary, useIsListComplete, useSyncSummary } from '../sync/hooks';
import { Chip, type ChipProps } from './Chip';
import { Touchable } from './Touchable';

/** The state of the queue on an event's cover. It opens Sync status. */
export function SyncBadge() {
  const navigation = useNavigation();
  const chip = getChip(useSyncSummary(), useIsListComplete());
  return (
    <Touchable
      aria-label={t('common.sync.label', { status: chip.label })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Chip tone="light" {...chip} />
    </Touchable>
  );
}

function getChip(summary: SyncSummary, isListComplete: boolean): ChipProps {
  const { connection, pendingCount, failedCount } = summary;
  const icon = connection === 'online' ? 'refresh-cw' : 'cloud-off';
  const iconColor = tones.warning.text;
  if (failedCount > 0) {
    const label = t('common.sync.failed', { count: failedCount });
    return { label, icon: 'cloud-alert', iconColor: colors.danger };
  }
  if (pendingCount > 0) {
    return { label: t('common.sync.pending', { count: pendingCount }), icon, iconColor };
  }
  if (connection !== 'online') {
    return { label: t(`common.sync.${connection}`), icon, iconColor };
  }
  return isListComplete
    ? { label: t('common.sync.synced'), icon: 'cloud-check', iconColor: colors.success }
    : { label: t('common.sync.downloading'), icon: 'cloud-download' };
}

const styles = StyleSheet.create({
  target: { margin: -10, padding: 10 },
});
