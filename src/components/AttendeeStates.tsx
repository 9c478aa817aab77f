import { useNavigation } from '@react-navigation/native';
import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '../stores/network';
import { useSyncEngine } from '../sync/SyncEngineContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorState, OfflineState } from './ErrorState';

/** Shows `children`, a skeleton, while the attendee list downloads, or else why it cannot. */
export function ListDownloadState({ children }: { children: ReactNode }) {
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const error = useStore(engine.status, status => (status.isSyncing ? null : status.lastError));
  if (!isOnline) {
    return <OfflineState />;
  }
  return error ? <ErrorState error={error} onRetry={() => engine.syncNow()} /> : children;
}

export function AttendeeGoneState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="user-x"
      title={t('attendeeDetail.missingTitle')}
      message={t('attendeeDetail.missingMessage')}
    >
      <Button label={t('common.goBack')} variant="outlined" onPress={navigation.goBack} />
    </EmptyState>
  );
}

/** For work that the server does with an attendee whose changes are still on this phone. */
export function AttendeeSyncingState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="refresh-cw"
      title={t('attendeeDetail.syncingTitle')}
      message={t('attendeeDetail.syncingMessage')}
    >
      <Button
        label={t('attendeeDetail.openSyncStatus')}
        variant="outlined"
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </EmptyState>
  );
}
