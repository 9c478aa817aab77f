import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import React, { useMemo } from 'react';
import { Tile } from '../../components/Tile';
import type { Tone } from '../../constants/theme';
import { listConflicts } from '../../domain/review';
import {
  type SyncSummary,
  useAttendeeSnapshot,
  useIsListComplete,
  useSyncSummary,
} from '../../sync/hooks';

export function SyncStatusTile() {
  const navigation = useNavigation();
  const { attendees } = useAttendeeSnapshot();
  const conflictCount = useMemo(() => listConflicts(attendees).length, [attendees]);
  return (
    <Tile
      icon="refresh-cw"
      title={t('syncStatus.title')}
      {...getTileStatus(useSyncSummary(), conflictCount, useIsListComplete())}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

function getTileStatus(
  { connection, pendingCount, failedCount }: SyncSummary,
  conflictCount: number,
  isListComplete: boolean,
): { subtitle: string; tone?: Tone } {
  if (failedCount > 0) {
    return { subtitle: t('syncStatus.failedCount', { count: failedCount }), tone: 'danger' };
  }
  if (pendingCount > 0) {
    return { subtitle: t('syncStatus.waitingCount', { count: pendingCount }), tone: 'warning' };
  }
  if (connection !== 'online') {
    return { subtitle: t(`common.sync.${connection}`), tone: 'warning' };
  }
  if (conflictCount > 0) {
    return { subtitle: t('syncStatus.conflictCount', { count: conflictCount }), tone: 'warning' };
  }
  return { subtitle: t(isListComplete ? 'syncStatus.upToDate' : 'common.sync.downloading') };
}
